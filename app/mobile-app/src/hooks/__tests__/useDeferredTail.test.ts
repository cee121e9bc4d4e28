import { renderHook } from '@testing-library/react-native';
import { useDeferredTail } from '../useDeferredTail';

const HEAD_COUNT = 2;

/** Returns what each render received, as one string per render. */
function recordRenders(initialItems: string[], nextItems?: string[]) {
  const renders: string[] = [];
  const { rerender } = renderHook(
    (items: string[]) => renders.push(useDeferredTail(items, HEAD_COUNT).join('')),
    { initialProps: initialItems },
  );
  if (nextItems) {
    renders.length = 0;
    rerender(nextItems);
  }
  return renders;
}

it('returns the head first on mount', () => {
  expect(recordRenders([...'abcd'])).toEqual(['ab', 'abcd']);
});

it('replaces the head before the tail', () => {
  expect(recordRenders([...'abcd'], [...'wxyz'])).toEqual(['wxcd', 'wxyz']);
});

it('never returns more entries than the current items have', () => {
  expect(recordRenders([...'abcd'], [...'x'])).toEqual(['x', 'x']);
});
