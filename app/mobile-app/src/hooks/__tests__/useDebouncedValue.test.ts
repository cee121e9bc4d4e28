import { act, renderHook } from '@testing-library/react-native';
import { useDebouncedValue } from '../useDebouncedValue';

const DELAY_MS = 50;

function renderValue(value: string) {
  return renderHook((current: string) => useDebouncedValue(current, 'initial', DELAY_MS), {
    initialProps: value,
  });
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns the initial value on mount', () => {
  expect(renderValue('first').result.current).toBe('initial');
});

it('returns the value after the delay', () => {
  const { result } = renderValue('first');
  advanceTime(DELAY_MS);
  expect(result.current).toBe('first');
});

it('restarts the delay when the value changes', () => {
  const { result, rerender } = renderValue('first');
  advanceTime(DELAY_MS - 1);
  rerender('second');
  advanceTime(DELAY_MS - 1);
  expect(result.current).toBe('initial');
});
