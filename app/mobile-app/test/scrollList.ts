import { fireEvent, screen } from '@testing-library/react-native';

/** The sizes that `setup.ts` gives FlashList. */
const LIST_SIZE = { width: 390, height: 844 };
const ROW_HEIGHT = 72;

export function scrollListToEnd(testID: string, rowCount: number) {
  const height = rowCount * ROW_HEIGHT;
  fireEvent.scroll(screen.getByTestId(testID), {
    nativeEvent: {
      contentOffset: { x: 0, y: height - LIST_SIZE.height },
      contentSize: { ...LIST_SIZE, height },
      layoutMeasurement: LIST_SIZE,
    },
  });
}
