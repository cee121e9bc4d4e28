import { act, fireEvent, screen } from '@testing-library/react-native';
import { markStopsVisited, startTrail } from '@rambla/core';
import { MONDAY_MORNING } from '@rambla/dev/src/testing/contentFixtures';
import { createTrail } from '@rambla/dev/src/testing/walkFixtures';
import { flushAsyncWork, renderApp } from '../../../../test/renderApp';

const STAMP_LABEL = 'Trail A, stamped on 11 January 2027';
const trail = createTrail();
const startedProgress = startTrail(trail, undefined, new Date('2027-01-02T12:00:00Z'));

/** Saves each list of stops as its own record, as separate phones would, and they merge. */
async function renderPassport(...stopIdLists: string[][]) {
  const content = { trails: [trail] };
  const app = await renderApp({ path: 'me', content });
  const stores = app.getStores();
  for (const stopIds of stopIdLists) {
    const record = markStopsVisited(trail, startedProgress, stopIds, new Date(MONDAY_MORNING));
    await act(() => stores.account.getState().saveProgress({ trailProgress: [record] }));
  }
  await flushAsyncWork();
  return {
    async deleteTrail() {
      content.trails = [];
      await act(() => stores.content.getState().refresh());
    },
  };
}

it('opens a trail that is in progress', async () => {
  await renderPassport(['stop-1']);
  fireEvent.press(screen.getByRole('button', { name: 'Trail A, 1 of 3 stops' }));
  expect(await screen.findByTestId('trail-screen')).toHaveTextContent(/Trail A/);
});

it('shows a trail in progress in place of the invitation to find one', async () => {
  await renderPassport(['stop-1']);
  expect(screen.queryByRole('button', { name: 'Find a trail' })).toBeNull();
});

it('drops a deleted trail that was in progress', async () => {
  const { deleteTrail } = await renderPassport(['stop-1']);
  await deleteTrail();
  expect(screen.getByTestId('passport')).not.toHaveTextContent(/Trail A/);
});

it('keeps the stamp of a deleted trail', async () => {
  const { deleteTrail } = await renderPassport(['stop-1', 'stop-2', 'stop-3']);
  await deleteTrail();
  expect(screen.getByRole('button', { name: STAMP_LABEL })).toBeOnTheScreen();
});

it('keeps the stamp of a deleted trail that a merge completed', async () => {
  const { deleteTrail } = await renderPassport(['stop-1'], ['stop-2', 'stop-3']);
  await deleteTrail();
  expect(screen.getByRole('button', { name: STAMP_LABEL })).toBeOnTheScreen();
});
