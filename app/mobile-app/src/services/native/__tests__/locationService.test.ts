import * as Location from 'expo-location';
import { locationService } from '../locationService';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: async () => true,
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const { getForegroundPermissionsAsync, watchPositionAsync, watchHeadingAsync } =
  jest.mocked(Location);

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

describe('locationService', () => {
  it.each([
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
  ])('reads the precision of %j', async (details, isPrecise) => {
    getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });

    expect(await locationService.getAccess()).toEqual({
      permission: 'granted',
      isServiceEnabled: true,
      isPrecise,
    });
  });

  it('stops a watch that had not started yet', async () => {
    const remove = jest.fn();
    watchPositionAsync.mockResolvedValue({ remove });

    locationService.watchPosition('high', jest.fn(), jest.fn())();
    await flushPromises();

    expect(remove).toHaveBeenCalledTimes(1);
  });

  it('reports a watch that fails to start', async () => {
    const onError = jest.fn();
    watchPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    locationService.watchPosition('high', jest.fn(), onError);
    await flushPromises();

    expect(onError).toHaveBeenCalledWith(new Error('Location services are disabled'));
  });

  it('drops a fix that iOS marks as invalid', () => {
    const onFix = jest.fn();
    watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    locationService.watchPosition('high', onFix, jest.fn());
    const [, emitLocation] = watchPositionAsync.mock.lastCall;

    emitLocation({ coords: { latitude: 0, longitude: 0, accuracy: -1 }, timestamp: 0 });

    expect(onFix).not.toHaveBeenCalled();
  });

  it.each([
    ['wraps a negative true heading', -8, 352],
    ['keeps the marker for a missing true heading', -1, -1],
  ])('%s', (_name, trueHeading, expectedHeading) => {
    const onReading = jest.fn();
    watchHeadingAsync.mockImplementation(async (emitHeading) => {
      emitHeading({ trueHeading, magHeading: 3, accuracy: 3 });
      return { remove: jest.fn() };
    });

    locationService.watchHeading(onReading);

    expect(onReading).toHaveBeenCalledWith({ trueHeading: expectedHeading, magneticHeading: 3 });
  });
});

describe('a heading watch that fails', () => {
  function startWatch() {
    const stopWatch = locationService.watchHeading(jest.fn());
    const [emitHeading, emitError] = watchHeadingAsync.mock.lastCall;
    const emitReading = () => emitHeading({ trueHeading: 0, magHeading: 0, accuracy: 3 });
    return { stopWatch, emitReading, emitError };
  }

  function countStarts() {
    jest.runAllTimers();
    return watchHeadingAsync.mock.calls.length;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    watchHeadingAsync.mockReset().mockResolvedValue({ remove: jest.fn() });
  });

  afterEach(() => jest.useRealTimers());

  it('is restarted after a reading', () => {
    const { emitReading, emitError } = startWatch();
    emitReading();

    emitError('Heading failure');

    expect(countStarts()).toBe(2);
  });

  it('is not restarted on a device without a compass', () => {
    startWatch().emitError('Heading unavailable');

    expect(countStarts()).toBe(1);
  });

  it('is not restarted once it is stopped', () => {
    const { stopWatch, emitReading, emitError } = startWatch();
    emitReading();
    emitError('Heading failure');

    stopWatch();

    expect(countStarts()).toBe(1);
  });
});
