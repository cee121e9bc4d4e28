import { systemClock } from '../systemClock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T08:59:30Z') }));
afterEach(() => jest.useRealTimers());

describe('systemClock', () => {
  it('ticks at the start of each minute', () => {
    const tickTimes = [];
    systemClock.subscribeToMinutes(() => tickTimes.push(new Date().toISOString()));

    jest.advanceTimersByTime(100_000);

    expect(tickTimes).toEqual(['2027-01-11T09:00:00.000Z', '2027-01-11T09:01:00.000Z']);
  });

  it('stops ticking after unsubscribe', () => {
    const listener = jest.fn();
    systemClock.subscribeToMinutes(listener)();

    jest.advanceTimersByTime(100_000);

    expect(listener).not.toHaveBeenCalled();
  });
});
