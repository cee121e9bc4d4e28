import {
  bookshop,
  expect,
  fetchVenue,
  launchWithContent,
  refreshPhone,
  test,
} from '../support/editingFixtures';

test('a deleted venue shows as "No longer listed" in favourites', async ({
  office,
  server,
  phone,
}) => {
  await launchWithContent(phone, server);
  await phone.page.getByRole('checkbox', { name: 'Favourite' }).click();
  await office.launch(server, `venues/${bookshop.id}`);

  await office.deleteRecord();
  await refreshPhone(phone, 'favourites');

  await expect(phone.page.getByText('No longer listed')).toBeVisible();
});

test('Undo brings a deleted venue back into the list', async ({ office, server }) => {
  await office.launch(server, `venues/${bookshop.id}`);
  await office.deleteRecord();
  await office.page.getByText('1 venue', { exact: true }).waitFor();

  await office.pressButton('Undo');

  await expect(office.page.getByRole('link', { name: bookshop.name })).toBeVisible();
});

test('a new venue is saved with the pin that was placed on the map', async ({ office, server }) => {
  await office.launch(server, 'venues');
  await office.page.getByRole('link', { name: 'Add venue' }).click();

  await office.fillFields({
    Name: 'Panadería',
    Street: 'Rincón',
    'Three-word address (optional)': '///Índice.Casa.Balsa',
  });
  await office.page.getByRole('combobox', { name: 'District' }).fill('Aguada');
  await office.clickMap({ x: 200, y: 150 });
  await office.save();

  expect(await fetchVenue(server, 'Panadería')).toMatchObject({
    district: 'Aguada',
    threeWordAddress: 'índice.casa.balsa',
    lat: expect.closeTo(bookshop.lat, 2),
    lng: expect.closeTo(bookshop.lng, 2),
  });
});

test('part of a street name suggests the street that the guide has', async ({ office, server }) => {
  await office.launch(server, 'venues/new');
  const streetField = office.page.getByRole('combobox', { name: 'Street' });

  await streetField.pressSequentially('randi');
  await office.page.getByRole('option', { name: bookshop.street }).click();

  await expect(streetField).toHaveValue(bookshop.street);
});

for (const [label, value, message] of [
  ['Three-word address (optional)', 'two.words', 'Enter three words'],
  ['Latitude', '-56.19', 'This point is outside the city.'],
] as const) {
  test(`"${value}" in ${label} is refused beside the field`, async ({ office, server }) => {
    await office.launch(server, `venues/${bookshop.id}`);

    await office.fillFields({ [label]: value });
    await office.pressButton('Save');

    await expect(office.getField(label)).toHaveAccessibleDescription(new RegExp(message));
  });
}

test('a position pasted into Latitude fills both coordinates', async ({ office, server }) => {
  await office.launch(server, 'venues/new');
  await office.fillFields({ Name: '-34.90680001, -56.2012' });
  await office.getField('Name').selectText();
  await office.getField('Name').press('ControlOrMeta+x');

  await office.getField('Latitude').press('ControlOrMeta+v');

  await expect(office.getField('Latitude')).toHaveValue('-34.9068');
  await expect(office.getField('Longitude')).toHaveValue('-56.2012');
});

test('a website without a scheme is saved with https://', async ({ office, server }) => {
  await office.launch(server, `venues/${bookshop.id}`);

  await office.fillFields({ 'Website (optional)': 'www.example.com/books' });
  await office.save();

  expect((await fetchVenue(server, bookshop.name))?.websiteUrl).toBe(
    'https://www.example.com/books',
  );
});
