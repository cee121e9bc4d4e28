import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { getStepTarget } from '@rambla/core';
import { moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import { createHunt, createHuntStep } from '@rambla/dev/src/testing/walkFixtures';
import type { PhoneSettings } from '@rambla/preview/src/simulator/simulator';
import * as theme from '@/theme/ThemeProvider';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';

const firstTarget = getStepTarget(createHuntStep(1));
const secondTarget = getStepTarget(createHuntStep(2));

function renderHunt(phone: Partial<PhoneSettings> = {}) {
  return renderApp({ path: 'hunts/hunt-a', content: { hunts: [createHunt()] }, phone });
}

async function openFirstQuestion() {
  const app = await renderHunt({ position: firstTarget });
  await pressButton('I’m here');
  return app;
}

function getArrivalButton() {
  return screen.getByRole('button', { name: 'I’m here' });
}

function getTransform(testId: string) {
  const style = getAnimatedStyle(screen.getAllByTestId(testId)[0]) as {
    transform: Record<string, string>[];
  };
  return style.transform[0]!;
}

describe('"I’m here"', () => {
  it.each([24, 25])('is enabled %d m from the target', async (distanceMeters) => {
    await renderHunt({ position: moveNorth(firstTarget, distanceMeters) });
    expect(getArrivalButton()).toBeEnabled();
  });

  it.each([25.4, 40])('is disabled %d m from the target', async (distanceMeters) => {
    await renderHunt({ position: moveNorth(firstTarget, distanceMeters) });
    expect(getArrivalButton()).toBeDisabled();
  });

  it('is disabled by a weak signal, and says so', async () => {
    await renderHunt({ position: moveNorth(firstTarget, 10), accuracyMeters: 1500 });
    expect(getArrivalButton()).toBeDisabled();
    expect(screen.getByText(/signal is weak/)).toBeOnTheScreen();
  });

  it('stays enabled after one weak fix', async () => {
    const app = await renderHunt({ position: moveNorth(firstTarget, 24) });
    await app.updatePhone({ position: moveNorth(firstTarget, 60), accuracyMeters: 150 });
    expect(getArrivalButton()).toBeEnabled();
  });

  it('is disabled on return to the app until there is a new fix', async () => {
    const app = await renderHunt({ position: firstTarget });
    await app.updatePhone({ isInForeground: false });
    await app.updatePhone({ position: null });
    await app.updatePhone({ isInForeground: true });
    expect(getArrivalButton()).toBeDisabled();
  });

  it('is announced by a haptic', async () => {
    const app = await renderHunt();
    await app.updatePhone({ position: firstTarget });
    expect(app.simulator.getState().events).toEqual([{ type: 'haptic', value: 'success' }]);
  });

  it('is not announced again when the position crosses the radius', async () => {
    const app = await renderHunt({ position: moveNorth(firstTarget, 24) });
    await app.updatePhone({ position: moveNorth(firstTarget, 27) });
    await app.updatePhone({ position: moveNorth(firstTarget, 23) });
    expect(app.simulator.getState().events).toHaveLength(1);
  });
});

describe('the compass', () => {
  it('shows the distance', async () => {
    await renderHunt();
    expect(screen.getByTestId('hunt-distance')).toHaveTextContent('200 m');
  });

  it('shows metres beyond 1 km', async () => {
    await renderHunt({ position: moveNorth(firstTarget, 1240) });
    expect(screen.getByTestId('hunt-distance')).toHaveTextContent('1,240 m');
  });

  it('turns its arrow towards the target', async () => {
    const app = await renderHunt();
    await app.updatePhone({ headingDegrees: 293 });
    await waitFor(() => expect(parseFloat(getTransform('compass-arrow').rotate!)).toBeCloseTo(67));
  });

  it('turns without a render', async () => {
    const app = await renderHunt();
    // Every text, icon and dial layer calls useColors when it renders.
    const useColors = jest.spyOn(theme, 'useColors');
    for (const headingDegrees of [10, 20, 30]) await app.updatePhone({ headingDegrees });
    const renderCountAfterTurning = useColors.mock.calls.length;
    await app.updatePhone({ position: moveNorth(firstTarget, 90) });
    expect([renderCountAfterTurning, useColors.mock.calls.length > 0]).toEqual([0, true]);
    useColors.mockRestore();
  });

  it('gives the bearing in place of the arrow without a sensor', async () => {
    await renderHunt({ headingDegrees: null, position: moveNorth(firstTarget, 100) });
    expect(screen.getByTestId('compass-bearing')).toHaveTextContent('180°south');
    expect(screen.queryByTestId('compass-arrow')).toBeNull();
  });

  it('comes before the clue when the text is enlarged', async () => {
    const narrowWindow = { width: 320, height: 568, scale: 2, fontScale: 2 };
    const getDimensions = jest.spyOn(Dimensions, 'get').mockReturnValue(narrowWindow);
    await renderHunt();
    getDimensions.mockRestore();
    expect(screen.getByTestId('hunt-screen')).toHaveTextContent(/200 m.*Clue text 1/);
  });

  it('gives way to an explanation and a settings button without location', async () => {
    const app = await renderHunt({ permission: 'denied' });
    await pressButton('Open settings');
    expect(app.simulator.getState().events).toEqual([{ type: 'openSettings', value: '' }]);
  });
});

describe('the sensors', () => {
  const RUNNING = { positionWatchCount: 1, headingWatchCount: 1 };
  const STOPPED = { positionWatchCount: 0, headingWatchCount: 0 };

  it('run, with the screen kept awake, while a clue is shown', async () => {
    const app = await renderHunt();
    expect(app.simulator.getState()).toMatchObject({ ...RUNNING, keepAwakeCount: 1 });
  });

  it('stop when the screen is left', async () => {
    const app = await renderHunt();
    await app.openLink('trails');
    expect(app.simulator.getState()).toMatchObject({ ...STOPPED, keepAwakeCount: 0 });
  });

  it('stop when another screen covers the hunt', async () => {
    const app = await renderHunt();
    await app.openLink('about');
    expect(app.simulator.getState()).toMatchObject({ ...STOPPED, keepAwakeCount: 0 });
  });

  it('stop in the background', async () => {
    const app = await renderHunt();
    await app.updatePhone({ isInForeground: false });
    expect(app.simulator.getState()).toMatchObject(STOPPED);
  });

  it('resume in the foreground', async () => {
    const app = await renderHunt();
    await app.updatePhone({ isInForeground: false });
    await app.updatePhone({ isInForeground: true });
    expect(app.simulator.getState()).toMatchObject(RUNNING);
  });
});

describe('a wrong answer', () => {
  it('shakes the choice', async () => {
    await openFirstQuestion();
    jest.useFakeTimers();
    fireEvent.press(screen.getByRole('button', { name: 'Wrong' }));
    await jest.advanceTimersByTimeAsync(50);
    const { translateX } = getTransform('answer-choice');
    await jest.advanceTimersByTimeAsync(1000);
    jest.useRealTimers();
    expect(translateX).toBeLessThan(0);
  });

  it('plays the error haptic', async () => {
    const app = await openFirstQuestion();
    await pressButton('Wrong');
    expect(app.simulator.getState().events.at(-1)).toEqual({ type: 'haptic', value: 'error' });
  });

  it('allows a retry, and the right answer unlocks the next clue', async () => {
    await openFirstQuestion();
    await pressButton('Wrong');
    await pressButton('Wrong, wrong answer');
    await pressButton('Right');
    expect(screen.getByText('Clue text 2')).toBeOnTheScreen();
  });
});

it('keeps a revealed hint after a restart', async () => {
  const app = await renderHunt();
  await pressButton('Hint');
  await app.restart();
  expect(screen.getByText('Hint text 1')).toBeOnTheScreen();
});

it('stays on the question when the answer cannot be saved', async () => {
  const app = await openFirstQuestion();
  jest.spyOn(app.services.userStorage, 'applyOperations').mockRejectedValue(new Error('Disk full'));
  await pressButton('Right');
  expect(screen.getByText(/save that/)).toBeOnTheScreen();
  expect(screen.getByText('Question 1')).toBeOnTheScreen();
});

it('is played offline to its stamp, with a restart half-way', async () => {
  const app = await openFirstQuestion();
  await app.updatePhone({ isOnline: false });
  await pressButton('Right');
  await app.restart();
  await pressButton('Hint');
  await app.updatePhone({ position: secondTarget });
  await pressButton('I’m here');
  await pressButton('Right');
  expect(screen.getByTestId('hunt-screen')).toHaveTextContent(/2Clues solved1Hints used/);
  await pressButton('My passport');
  expect(
    screen.getByRole('button', { name: 'Hunt A, stamped on 11 January 2027' }),
  ).toBeOnTheScreen();
});

it('says so when the hunt no longer exists', async () => {
  await renderApp({ path: 'hunts/deleted' });
  expect(screen.getByText('This hunt is no longer listed')).toBeOnTheScreen();
});
