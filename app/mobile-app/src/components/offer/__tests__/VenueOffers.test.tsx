import { fireEvent, screen } from '@testing-library/react-native';
import { createOffer, createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { renderApp } from '../../../../test/renderApp';

function renderOffers(count: number) {
  const offers = Array.from({ length: count }, (_, index) =>
    createOffer({ id: `offer-${index + 1}`, title: `Offer ${index + 1}` }),
  );
  return renderApp({ path: 'venues/venue-a', content: { venues: [createVenue()], offers } });
}

it('needs no sheet for three offers', async () => {
  await renderOffers(3);
  expect(await screen.findAllByTestId('offer-card')).toHaveLength(3);
  expect(screen.queryByText(/See all/)).toBeNull();
});

it('mounts three cards for five offers', async () => {
  await renderOffers(5);
  expect(await screen.findAllByTestId('offer-card')).toHaveLength(3);
});

it('opens a further offer from the sheet', async () => {
  await renderOffers(5);
  fireEvent.press(await screen.findByRole('button', { name: 'See all 5 offers' }));
  fireEvent.press(screen.getByRole('button', { name: /^Offer 5/ }));
  expect(await screen.findByTestId('offer-screen')).toHaveTextContent(/Offer 5/);
});
