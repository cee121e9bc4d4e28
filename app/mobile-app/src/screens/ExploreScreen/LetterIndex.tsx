import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { spacing } from '@rambla/tokens';
import { Text } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { exploreStrings } from '@/i18n/explore.strings';

export const LETTER_INDEX_WIDTH = spacing.xxl;
const MAX_LETTER_HEIGHT = 20;

interface LetterIndexProps {
  letters: readonly string[];
  onSelect: (letterIndex: number) => void;
}

/** One slider that is tapped or dragged: the letters are too small to be separate targets. */
export const LetterIndex = memo(function LetterIndex({
  letters,
  onSelect,
}: Readonly<LetterIndexProps>): ReactElement {
  const { haptics } = useServices();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const height = useRef(letters.length * MAX_LETTER_HEIGHT);

  function clampIndex(index: number): number {
    return Math.min(letters.length - 1, Math.max(0, index));
  }

  function getIndexAt(y: number): number {
    return clampIndex(Math.floor((y / height.current) * letters.length));
  }

  function selectLetter(index: number): void {
    setSelectedIndex(index);
    haptics.playFeedback('selection');
    onSelect(index);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .hitSlop({ left: spacing.md })
    .onBegin(({ y }) => selectLetter(getIndexAt(y)))
    .onUpdate(({ y }) => {
      if (getIndexAt(y) !== selectedIndex) selectLetter(getIndexAt(y));
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={exploreStrings.letterIndex}
        aria-valuemin={0}
        aria-valuemax={letters.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={letters[selectedIndex]}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          selectLetter(clampIndex(selectedIndex + (actionName === 'increment' ? 1 : -1)))
        }
        onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
        style={[styles.index, { height: letters.length * MAX_LETTER_HEIGHT }]}
        testID="letter-index"
      >
        {letters.map((letter) => (
          <Text
            key={letter}
            variant="tab"
            color="accent"
            align="center"
            allowFontScaling={false}
            style={styles.letter}
          >
            {letter}
          </Text>
        ))}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  index: { flexShrink: 1, width: LETTER_INDEX_WIDTH },
  letter: { flex: 1 },
});
