import { AccessibilityInfo } from 'react-native';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import { createTrail, createTrailStop } from '@rambla/dev/src/testing/walkFixtures';
import type { PhoneSettings } from '@rambla/preview/src/simulator/simulator';
import { pressButton } from '../../../../test/pressButton';
import { finishMapLoading, flushAsyncWork, renderApp } from '../../../../test/renderApp';

const trail = createTrail();
const firstStop = createTrailStop(1);

function renderTrail(phone: Partial<PhoneSettings> = {}) {
  return renderApp({ path: 'trails/trail-a', content: { trails: [trail] }, phone });
}

async function startWalk(phone: Partial<PhoneSettings> = {}) {
  const app = await renderTrail(phone);
  await pressButton('Start');
  return app;
}

async function markAllStops() {
  for (const { name } of trail.stops) await pressButton(`Mark as visited: ${name}`);
}

async function startAgain() {
  await pressButton('Start again');
  fireEvent.press(
    within(screen.getByTestId('confirm-dialog')).getByRole('button', { name: 'Start again' }),
  );
  await flushAsyncWork();
}

describe('before the start', () => {
  it('has a pin for each stop', async () => {
    await renderTrail();
    await finishMapLoading();
    expect(screen.getAllByTestId(/^route-pin-/, { includeHiddenElements: true })).toHaveLength(3);
  });

  it('mounts only the first stops of a long trail', async () => {
    const stops = Array.from({ length: 50 }, (_, index) => createTrailStop(index + 1));
    await renderApp({ path: 'trails/trail-a', content: { trails: [createTrail({ stops })] } });
    expect(screen.getByText('Text 3')).toBeOnTheScreen();
    expect(screen.queryByText('Text 50')).toBeNull();
  });

  it('does not check in', async () => {
    const app = await renderTrail({ position: firstStop });
    expect(app.getStores().account.getState().progress.trailProgress).toEqual([]);
  });

  it('asks for location when Start is pressed', async () => {
    const app = await startWalk({ permission: 'undetermined' });
    expect(app.simulator.getState().events).toEqual([{ type: 'permissionPrompt', value: '' }]);
  });
});

describe('automatic check-in', () => {
  it.each([
    [30, '1 of 3 stops'],
    [31, '0 of 3 stops'],
  ])('at %d m from a stop shows "%s"', async (distanceMeters, expectedProgress) => {
    const app = await startWalk();
    await app.updatePhone({ position: moveNorth(firstStop, distanceMeters) });
    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
  });

  it('plays one haptic per stop', async () => {
    const app = await startWalk();
    await app.updatePhone({ position: moveNorth(firstStop, 20) });
    await app.updatePhone({ position: moveNorth(firstStop, 10) });
    expect(app.simulator.getState().events).toEqual([{ type: 'haptic', value: 'success' }]);
  });

  it('ignores a weak fix', async () => {
    const app = await startWalk();
    await app.updatePhone({ position: firstStop, accuracyMeters: 100 });
    expect(screen.getByText('0 of 3 stops')).toBeOnTheScreen();
  });

  it('does not override an undo while the user stands at the stop', async () => {
    const app = await startWalk({ position: firstStop });
    await pressButton('Undo visit to Stop 1');
    await app.updatePhone({ position: moveNorth(firstStop, 5) });
    expect(screen.getByText('0 of 3 stops')).toBeOnTheScreen();
  });

  it('marks the first stop when the user starts again there', async () => {
    await startWalk({ position: firstStop });
    await pressButton('Mark as visited: Stop 2');
    await startAgain();
    expect(await screen.findByText('1 of 3 stops')).toBeOnTheScreen();
  });

  it('marks the first stop when the user starts again there after a revoked completion', async () => {
    await startWalk({ position: firstStop });
    await pressButton('Mark as visited: Stop 2');
    await pressButton('Mark as visited: Stop 3');
    await pressButton('Undo visit to Stop 3');
    await startAgain();
    expect(await screen.findByText('1 of 3 stops')).toBeOnTheScreen();
  });

  it('tells a screen reader when reaching the last stop completes the trail', async () => {
    const app = await startWalk();

    for (const stop of trail.stops) await app.updatePhone({ position: stop });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Trail complete!');
  });

  it('does not mark a later stop when the user starts again there', async () => {
    await startWalk({ position: createTrailStop(3) });
    await startAgain();
    expect(screen.getByText('0 of 3 stops')).toBeOnTheScreen();
  });

  it('marks a stop that was marked by mistake and undone', async () => {
    const app = await startWalk();
    await pressButton('Mark as visited: Stop 1');
    await pressButton('Undo visit to Stop 1');
    await app.updatePhone({ position: firstStop });
    expect(screen.getByText('1 of 3 stops')).toBeOnTheScreen();
  });
});

describe('with location denied', () => {
  it('offers the settings', async () => {
    await startWalk({ permission: 'denied' });
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('still marks a stop by hand', async () => {
    await startWalk({ permission: 'denied' });
    await pressButton('Mark as visited: Stop 2');
    expect(screen.getByText('1 of 3 stops')).toBeOnTheScreen();
  });
});

it('shows the distance to the next stop', async () => {
  await startWalk();
  expect(screen.getByTestId('next-stop-bar')).toHaveTextContent('Next · 200 mStop 1');
});

it('gives directions to the next stop', async () => {
  await startWalk();
  await pressButton('Directions to Stop 1');
  expect(await screen.findByTestId('directions-screen')).toHaveTextContent(/Stop 1/);
});

it('reports a mark that cannot be saved', async () => {
  const app = await startWalk();
  jest.spyOn(app.services.userStorage, 'applyOperations').mockRejectedValue(new Error('Disk full'));
  await pressButton('Mark as visited: Stop 1');
  expect(screen.getByText(/save that/)).toBeOnTheScreen();
});

it('is walked offline, with a restart half-way', async () => {
  const app = await startWalk();
  await app.updatePhone({ isOnline: false, position: firstStop });
  await app.restart();
  await app.updatePhone({ position: createTrailStop(2) });
  await app.updatePhone({ position: createTrailStop(3) });
  expect(screen.getByText('Trail complete!')).toBeOnTheScreen();
});

it('keeps the stamp in the passport after "Start again"', async () => {
  const app = await startWalk();
  await markAllStops();
  await startAgain();
  await screen.findByText('0 of 3 stops');
  await app.openLink('me');
  expect(
    screen.getByRole('button', { name: 'Trail A, stamped on 11 January 2027' }),
  ).toBeOnTheScreen();
});

describe('after an undo on a completed trail', () => {
  it('leaves the stop unvisited when the user has walked back to it', async () => {
    const app = await startWalk({ position: moveNorth(firstStop, -500) });
    await markAllStops();
    await app.updatePhone({ position: firstStop });
    await pressButton('Undo visit to Stop 1');
    expect(screen.getByRole('button', { name: 'Mark as visited: Stop 1' })).toBeOnTheScreen();
  });

  async function undoCompletion() {
    const app = await startWalk();
    await markAllStops();
    await pressButton('Undo visit to Stop 3');
    return app;
  }

  it('has no stamp after the app restarts', async () => {
    const app = await undoCompletion();
    await app.restart();
    await app.openLink('me');
    expect(screen.getByText('0 of 1 stamps collected')).toBeOnTheScreen();
  });

  it('has no stamp after "Start again"', async () => {
    const app = await undoCompletion();
    await startAgain();
    await app.openLink('me');
    expect(screen.getByText('0 of 1 stamps collected')).toBeOnTheScreen();
  });
});

it('says so when the trail no longer exists', async () => {
  await renderApp({ path: 'trails/deleted' });
  expect(screen.getByText('This trail is no longer listed')).toBeOnTheScreen();
});
