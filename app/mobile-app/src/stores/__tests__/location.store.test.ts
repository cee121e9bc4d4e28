import { CITY_CENTER, MONDAY_MORNING } from '@rambla/dev/src/testing/contentFixtures';
import type { PhoneSettings } from '@rambla/preview/src/simulator/simulator';
import type { LocationFix, LocationService } from '@/services/location.types';
import { createTestServices } from '../../../test/createTestServices';
import { createLocationStore } from '../location.store';
import { getLocationStatus } from '../locationStatus';

const NOW_MS = Date.parse(MONDAY_MORNING);

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

function createFix(timestampMs: number): LocationFix {
  return { ...CITY_CENTER, accuracyMeters: 5, timestampMs };
}

async function startStore(
  phone: Partial<PhoneSettings> = {},
  overrides: Partial<LocationService> = {},
) {
  const { services, simulator } = createTestServices({ phone });
  const store = createLocationStore({
    ...services,
    location: { ...services.location, ...overrides },
  });
  store.getState().start();
  await flushPromises();
  return {
    store,
    simulator,
    getStatus: () => getLocationStatus(store.getState(), services.city.bounds),
    async acquirePosition(accuracy: 'balanced' | 'high' = 'balanced') {
      const release = store.getState().acquirePosition(accuracy);
      await flushPromises();
      return release;
    },
    async updatePhone(changes: Partial<PhoneSettings>) {
      simulator.setState(changes);
      await flushPromises();
    },
  };
}

/** Starts a watch whose fixes and errors the test delivers. */
async function startManualWatch(overrides: Partial<LocationService> = {}) {
  const watchPosition = jest.fn<() => void, Parameters<LocationService['watchPosition']>>(() =>
    jest.fn(),
  );
  const context = await startStore({}, { watchPosition, ...overrides });
  await context.acquirePosition();
  const [, emitFix, emitError] = watchPosition.mock.calls[0]!;
  return { ...context, watchPosition, emitFix, emitError };
}

describe('the status', () => {
  it.each<[string, Partial<PhoneSettings>]>([
    ['ready', {}],
    ['notAsked', { permission: 'undetermined' }],
    ['denied', { permission: 'denied' }],
    ['servicesOff', { isServiceEnabled: false, permission: 'denied' }],
    ['approximate', { isPrecise: false }],
    ['searching', { position: null }],
    ['outsideCity', { position: { lat: 51.5, lng: 0 } }],
  ])('is %s', async (expectedStatus, phone) => {
    const { acquirePosition, getStatus } = await startStore(phone);
    await acquirePosition();
    expect(getStatus()).toBe(expectedStatus);
  });

  it('is failed after a watch error', async () => {
    const { emitError, getStatus } = await startManualWatch();
    emitError(new Error('Provider unavailable'));
    expect(getStatus()).toBe('failed');
  });
});

it('ignores an error from a watch that has stopped', async () => {
  const { emitError, updatePhone, store } = await startManualWatch();
  await updatePhone({ isInForeground: false });
  emitError(new Error('Provider unavailable'));
  expect(store.getState().hasFailed).toBe(false);
});

describe('access', () => {
  it('is not requested by the launch or by a watch', async () => {
    const { acquirePosition, simulator } = await startStore({ permission: 'undetermined' });
    await acquirePosition();
    expect(simulator.getState().events).toEqual([]);
  });

  it('starts a waiting watch when it is granted', async () => {
    const { acquirePosition, store, simulator } = await startStore({ permission: 'undetermined' });
    await acquirePosition();
    await store.getState().requestAccess();
    expect(simulator.getState().positionWatchCount).toBe(1);
  });

  it('is rechecked on return to the foreground', async () => {
    const { acquirePosition, updatePhone, getStatus } = await startStore({ permission: 'denied' });
    await acquirePosition();
    await updatePhone({ isInForeground: false, permission: 'granted' });
    await updatePhone({ isInForeground: true });
    expect(getStatus()).toBe('ready');
  });

  it('discards the position when it is revoked', async () => {
    const { acquirePosition, updatePhone, store } = await startStore();
    await acquirePosition();
    await updatePhone({ isInForeground: false, permission: 'denied' });
    await updatePhone({ isInForeground: true });
    expect(store.getState().fix).toBeNull();
  });
});

describe('the watch', () => {
  it('does not run until a screen needs it', async () => {
    const { simulator } = await startStore();
    expect(simulator.getState().positionWatchCount).toBe(0);
  });

  it('is shared', async () => {
    const { acquirePosition, simulator } = await startStore();
    await acquirePosition();
    await acquirePosition('high');
    expect(simulator.getState().positionWatchCount).toBe(1);
  });

  it('uses the highest accuracy that is requested', async () => {
    const { acquirePosition, watchPosition } = await startManualWatch();
    await acquirePosition('high');
    expect(watchPosition.mock.calls.map(([accuracy]) => accuracy)).toEqual(['balanced', 'high']);
  });

  it('continues until its last user releases it', async () => {
    const { acquirePosition, simulator } = await startStore();
    const release = await acquirePosition();
    await acquirePosition();
    release();
    expect(simulator.getState().positionWatchCount).toBe(1);
  });

  it('restarts after an error when access is refreshed', async () => {
    const { emitError, store, watchPosition } = await startManualWatch();
    emitError(new Error('Provider unavailable'));
    await store.getState().refreshAccess();
    expect(watchPosition).toHaveBeenCalledTimes(2);
  });
});

describe('the trusted fix', () => {
  it('is never the last known fix', async () => {
    const fix = createFix(NOW_MS - 1000);
    const { store } = await startManualWatch({ getLastKnownFix: async () => fix });
    expect(store.getState()).toMatchObject({ fix, trustedFix: null });
  });

  it('is not a cached fix with which the watch opens', async () => {
    const { emitFix, store } = await startManualWatch();
    emitFix(createFix(NOW_MS - 60_000));
    expect(store.getState().trustedFix).toBeNull();
  });

  it('is a later fix even if the device clock is ahead of satellite time', async () => {
    const { emitFix, store } = await startManualWatch();
    emitFix(createFix(NOW_MS - 60_000));
    emitFix(createFix(NOW_MS - 59_000));
    expect(store.getState().trustedFix).toEqual(createFix(NOW_MS - 59_000));
  });

  it('does not outlive its watch', async () => {
    const { acquirePosition, store } = await startStore();
    const release = await acquirePosition();
    release();
    expect(store.getState().trustedFix).toBeNull();
  });
});
