import { useState, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Icon, Text, Touchable, XStack, YStack } from '@/components/ui';
import { huntsStrings } from '@/i18n/hunts.strings';

const SHAKE_OFFSETS = [-10, 10, -7, 7, -3, 0];
const SHAKE_STEP_MS = 55;

interface AnswerChoiceProps {
  letter: string;
  label: string;
  /** Returns whether the choice is correct. */
  onChoose: () => boolean;
}

/** Shakes when it is wrong, and stays marked so that the user need not remember. */
export function AnswerChoice({
  letter,
  label,
  onChoose,
}: Readonly<AnswerChoiceProps>): ReactElement {
  const [isWrong, setIsWrong] = useState(false);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function submitChoice(): void {
    if (onChoose()) return;
    setIsWrong(true);
    offset.set(
      withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: SHAKE_STEP_MS }))),
    );
  }

  return (
    <Animated.View style={shakeStyle} testID="answer-choice">
      <Touchable
        isCard
        accessibilityLabel={isWrong ? huntsStrings.getWrongChoiceLabel(label) : label}
        onPress={submitChoice}
      >
        <XStack
          minHeight="$row"
          gap="$md"
          padding="$md"
          borderRadius="$panel"
          borderWidth={2}
          borderColor={isWrong ? '$closed' : '$card'}
          backgroundColor="$card"
        >
          <YStack
            width="$iconDisc"
            height="$iconDisc"
            alignItems="center"
            justifyContent="center"
            borderRadius="$pill"
            backgroundColor={isWrong ? '$closed' : '$accentTonal'}
          >
            {isWrong ? (
              <Icon name="close" color="onStatus" />
            ) : (
              <Text weight="bold" color="accent" allowFontScaling={false}>
                {letter}
              </Text>
            )}
          </YStack>
          <Text variant="title" color={isWrong ? 'muted' : 'text'}>
            {label}
          </Text>
        </XStack>
      </Touchable>
    </Animated.View>
  );
}
