import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { LastUpdatedLabel } from '@/components/content/LastUpdatedLabel';
import { EmptyState, Text, useBottomPadding, XStack, YStack } from '@/components/ui';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useHuntEntries, type HuntEntry } from '@/hooks/useProgress';
import { useScrollToTopRef } from '@/hooks/useScrollToTopRef';
import { huntsStrings as strings } from '@/i18n/hunts.strings';
import { illustrations } from '@/theme/illustrations';
import { HuntCard } from './HuntCard';

const RULE_ILLUSTRATIONS = [illustrations.magnifier, illustrations.compass, illustrations.gem];

function HowToPlay(): ReactElement {
  return (
    <XStack
      alignItems="flex-start"
      gap="$sm"
      padding="$lg"
      borderRadius="$panel"
      backgroundColor="$accentTonal"
    >
      {strings.howToPlay.map((rule, index) => (
        <YStack key={rule} flex={1} gap="$sm" alignItems="center">
          <Image
            accessibilityLabel=""
            source={RULE_ILLUSTRATIONS[index]}
            style={styles.illustration}
          />
          <Text variant="meta" weight="bold" color="accent" align="center">
            {rule}
          </Text>
        </YStack>
      ))}
    </XStack>
  );
}

interface HuntListProps {
  /** Scrolls with the list, and must include its horizontal padding. */
  heading?: ReactElement;
  onHuntPress: (huntId: string) => void;
}

export function HuntList({ heading, onHuntPress }: Readonly<HuntListProps>): ReactElement {
  const entries = useHuntEntries();
  const listRef = useScrollToTopRef<HuntEntry>();
  const paddingBottom = useBottomPadding();
  const refreshProps = useContentRefresh();
  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={({ hunt }) => hunt.id}
      renderItem={({ item }) => (
        <YStack paddingHorizontal="$lg" paddingTop="$md">
          <HuntCard {...item} onPress={onHuntPress} />
        </YStack>
      )}
      ListHeaderComponent={
        <>
          {heading}
          <YStack gap="$md" paddingHorizontal="$lg" paddingTop="$md">
            <LastUpdatedLabel />
            {entries.length > 0 && <HowToPlay />}
          </YStack>
        </>
      }
      ListEmptyComponent={
        <EmptyState
          illustration={illustrations.compass}
          title={strings.emptyTitle}
          message={strings.emptyMessage}
        />
      }
      contentContainerStyle={{ paddingBottom }}
      testID="hunt-list"
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({ illustration: { width: 44, height: 44 } });
