import { fireEvent, screen, within } from '@testing-library/react-native';
import { createOffer, createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { renderApp } from '../../../../test/renderApp';

const offer = createOffer();

function renderOffer() {
  return renderApp({
    path: 'offers/offer-a',
    content: { venues: [createVenue()], offers: [offer] },
  });
}

it('shows the full terms', async () => {
  await renderOffer();
  expect(screen.getByText(offer.terms)).toBeOnTheScreen();
});

it('shows the first and the last valid day', async () => {
  await renderOffer();
  expect(screen.getByTestId('offer-screen')).toHaveTextContent(
    /Valid fromFri 1 January 2027Valid untilSun 31 January 2027/,
  );
});

it('leads to the venue, which lists the offer', async () => {
  await renderOffer();
  fireEvent.press(screen.getByRole('button', { name: 'View venue' }));
  expect(
    within(await screen.findByTestId('venue-offers')).getByText(offer.title),
  ).toBeOnTheScreen();
});

it('says so when the offer ends while it is open', async () => {
  const app = await renderOffer();
  await app.updatePhone({ clockInstant: offer.endsAt });
  expect(screen.getByText('This offer isn’t available')).toBeOnTheScreen();
});
