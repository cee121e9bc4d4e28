import { act, renderHook } from '@testing-library/react-native';
import { TAIL_DELAY_MS, useDeferredTail } from '../useDeferredTail';

const HEAD_COUNT = 2;

function renderLetters(letters: string) {
  return renderHook((items: string[]) => useDeferredTail(items, HEAD_COUNT).join(''), {
    initialProps: [...letters],
  });
}

function waitForTailDelay() {
  return act(() => new Promise<void>((resolve) => setTimeout(resolve, TAIL_DELAY_MS)));
}

it('returns only the head on mount', () => {
  expect(renderLetters('abcd').result.current).toBe('ab');
});

it('returns every item after the delay', async () => {
  const { result } = renderLetters('abcd');
  await waitForTailDelay();
  expect(result.current).toBe('abcd');
});

it('replaces the head before the tail', async () => {
  const { result, rerender } = renderLetters('abcd');
  await waitForTailDelay();
  rerender([...'wxyz']);
  expect(result.current).toBe('wxcd');
});

it('drops a tail that the new items are too short for', async () => {
  const { result, rerender } = renderLetters('abcd');
  await waitForTailDelay();
  rerender([...'x']);
  expect(result.current).toBe('x');
});
