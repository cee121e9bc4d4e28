import { AccessibilityInfo, Platform } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { getStepTarget } from '@rambla/core';
import { CITY_CENTER, createVenue, moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import { createNorthboundGraphAsset } from '@rambla/dev/src/testing/itineraryFixtures';
import { createHunt, createHuntStep } from '@rambla/dev/src/testing/walkFixtures';
import { pressButton } from '../../test/pressButton';
import { flushAsyncWork, renderApp } from '../../test/renderApp';

const DESTINATION = moveNorth(CITY_CENTER, 800);
const GRAPH_ASSET = createNorthboundGraphAsset([
  { name: 'Florida', kind: 'street', lengthMeters: 400 },
  { name: 'Andes', kind: 'street', lengthMeters: 500 },
]);

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

/** Android has live regions, and would speak an announcement twice. */
function expectAnnouncements(expectedMessages: unknown[]) {
  const messages = announce.mock.calls.map(([message]) => message);
  expect(messages).toEqual(Platform.OS === 'ios' ? expectedMessages : []);
}

async function renderSilently(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await flushAsyncWork();
  announce.mockClear();
  return app;
}

describe('directions', () => {
  const options = {
    path: 'directions?venueId=venue-a',
    content: { venues: [createVenue(DESTINATION)] },
    services: { loadWalkingGraph: async () => GRAPH_ASSET },
  };

  it('announce the next instruction once, not each distance', async () => {
    const app = await renderSilently(options);

    for (const meters of [100, 450, 500]) {
      await app.updatePhone({ position: moveNorth(CITY_CENTER, meters) });
    }

    expectAnnouncements(['Arrive at Venue A']);
  });

  it('announce the arrival', async () => {
    const app = await renderSilently(options);

    await app.updatePhone({ position: DESTINATION });

    expectAnnouncements(['You’ve arrived']);
  });
});

describe('a hunt', () => {
  const options = { path: 'hunts/hunt-a', content: { hunts: [createHunt()] } };

  it('announces that the target is in range', async () => {
    const app = await renderSilently(options);

    await app.updatePhone({ position: getStepTarget(createHuntStep(1)) });

    expectAnnouncements(['You’ve found it!']);
  });

  it('announces a revealed hint', async () => {
    await renderSilently(options);

    await pressButton('Hint');

    expectAnnouncements(['Hint text 1']);
  });
});

it('a form announces a failure that belongs to no field', async () => {
  await renderSilently({ path: 'sign-in', phone: { isOnline: false } });
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'visitor@example.com');

  await pressButton('E-mail me a link');

  expectAnnouncements([expect.stringMatching(/can’t reach Rambla/)]);
});
