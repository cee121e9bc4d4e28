import { act, fireEvent, screen, within } from '@testing-library/react-native';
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

describe('with eight trails', () => {
  /** Trail 1 is the first that the user walks, and trail 8 the last. */
  async function renderTrails(stopIds: string[]) {
    const trails = Array.from({ length: 8 }, (_, index) =>
      createTrail({ id: `trail-${index + 1}`, title: `Trail ${index + 1}` }),
    );
    const trailProgress = trails.map((numberedTrail, index) => {
      const now = new Date(`2027-01-0${index + 1}T12:00:00Z`);
      return markStopsVisited(
        numberedTrail,
        startTrail(numberedTrail, undefined, now),
        stopIds,
        now,
      );
    });
    const app = await renderApp({ path: 'me', content: { trails } });
    await act(() => app.getStores().account.getState().saveProgress({ trailProgress }));
  }

  it('shows the six latest stamps', async () => {
    await renderTrails(['stop-1', 'stop-2', 'stop-3']);
    expect(screen.getByTestId('passport')).toHaveTextContent(/Trail 3.*Trail 8/);
    expect(screen.getAllByTestId('passport-stamp')).toHaveLength(6);
  });

  it('opens the trail of the oldest stamp from the sheet', async () => {
    await renderTrails(['stop-1', 'stop-2', 'stop-3']);
    fireEvent.press(screen.getByRole('button', { name: 'See all 8 stamps' }));
    fireEvent.press(
      await screen.findByRole('button', { name: 'Trail 1, stamped on 1 January 2027' }),
    );
    expect(await screen.findByTestId('trail-screen')).toHaveTextContent(/Trail 1/);
  });

  it('shows four of the trails under way', async () => {
    await renderTrails(['stop-1']);
    expect(screen.getAllByTestId('passport-progress')).toHaveLength(4);
  });

  it('lists every trail under way in the sheet', async () => {
    await renderTrails(['stop-1']);
    fireEvent.press(screen.getByRole('button', { name: 'See all 8 under way' }));
    expect(
      await within(screen.getByTestId('active-entries-sheet')).findAllByTestId('passport-progress'),
    ).toHaveLength(8);
  });
});
