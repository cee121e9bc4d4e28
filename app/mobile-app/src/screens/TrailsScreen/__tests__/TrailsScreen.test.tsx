import { act, fireEvent, screen } from '@testing-library/react-native';
import { markStopsVisited, solveStep, startHunt, startTrail } from '@rambla/core';
import { MONDAY_MORNING } from '@rambla/dev/src/testing/contentFixtures';
import { createHunt, createTrail } from '@rambla/dev/src/testing/walkFixtures';
import { renderApp } from '../../../../test/renderApp';

const now = new Date(MONDAY_MORNING);
const trail = createTrail();
const hunt = createHunt();

function renderTrails() {
  const trails = [trail, createTrail({ id: 'trail-b', title: 'Trail B', theme: 'architecture' })];
  return renderApp({ path: 'trails', content: { trails, hunts: [hunt] } });
}

it('filters trails by theme', async () => {
  await renderTrails();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Architecture' }));
  expect(screen.getByTestId('trail-card')).toHaveTextContent(/Trail B/);
});

it('says so when a theme has no trail', async () => {
  await renderTrails();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Entertainment' }));
  expect(screen.getByText('No trails on this theme yet')).toBeOnTheScreen();
});

it("shows a trail's stop count, length and progress", async () => {
  const app = await renderTrails();
  const progress = markStopsVisited(trail, startTrail(trail, undefined, now), ['stop-1'], now);
  await act(() =>
    app
      .getStores()
      .account.getState()
      .saveProgress({ trailProgress: [progress] }),
  );
  expect(
    screen.getByRole('button', { name: 'Trail A, Art, 3 stops, 400 m, 5 min, 1 of 3 stops' }),
  ).toBeOnTheScreen();
});

it('shows a hunt that is not started', async () => {
  await renderTrails();
  fireEvent.press(screen.getByRole('tab', { name: 'Hunts' }));
  expect(await screen.findByTestId('hunt-card')).toHaveTextContent(/Not started/);
});

it.each([
  [/In progress/, ['step-1']],
  [/Completed/, ['step-1', 'step-2']],
])('shows a hunt as %s', async (expectedState, stepIds) => {
  const app = await renderTrails();
  const progress = stepIds.reduce(
    (record, stepId) => solveStep(hunt, record, stepId, now),
    startHunt(hunt, undefined, now),
  );
  await act(() =>
    app
      .getStores()
      .account.getState()
      .saveProgress({ huntProgress: [progress] }),
  );
  fireEvent.press(screen.getByRole('tab', { name: 'Hunts' }));
  expect(await screen.findByTestId('hunt-card')).toHaveTextContent(expectedState);
});
