import { screen } from '@testing-library/react-native';
import { Polyline } from 'react-native-maps';
import { finishMapLoading } from '../../../../test/renderApp';
import { pressButton, renderItineraries } from '../../../../test/renderItineraries';

async function renderMap(venueIds: string) {
  await renderItineraries(`itineraries/map?name=Day%20out&venueIds=${venueIds}`);
  await finishMapLoading();
}

it('numbers the pins in order, skipping a venue that is no longer listed', async () => {
  await renderMap('shop-3,deleted,shop-1');
  const options = { includeHiddenElements: true };
  expect(screen.getByTestId('route-pin-shop-3', options)).toHaveTextContent('1');
  expect(screen.getByTestId('route-pin-shop-1', options)).toHaveTextContent('2');
});

it('draws a solid line for each leg', async () => {
  await renderMap('shop-1,shop-2,shop-4');
  const solidLines = screen
    .UNSAFE_getAllByType(Polyline)
    .filter((line) => !line.props.lineDashPattern);
  expect(new Set(solidLines.map((line) => line.props.coordinates[0].latitude)).size).toBe(2);
});

it('opens the directions to a stop', async () => {
  await renderMap('shop-1,shop-4');
  await pressButton('Directions to Shop 04');
  expect(await screen.findByTestId('walk-summary')).toHaveTextContent('6 min · 480 m');
});

it('explains that there is nothing to show without a listed venue', async () => {
  await renderItineraries('itineraries/map?venueIds=deleted');
  expect(screen.getByText('Nothing to show yet')).toBeOnTheScreen();
});
