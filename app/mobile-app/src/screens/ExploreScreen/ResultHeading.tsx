import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { sizes, spacing } from '@rambla/tokens';
import { Text } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { SearchResults } from '@/hooks/useVenueSearch';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { exploreStrings } from '@/i18n/explore.strings';
import { formatVenueCount } from '@/i18n/venue.strings';
import { SuggestionChips, type SuggestionChipsProps } from './SuggestionChips';
import { DEBOUNCE_DELAY_MS } from './useDebouncedResults';

interface ResultHeadingProps extends SuggestionChipsProps {
  /** `null` while the query is too short to search for. */
  resultCount: number | null;
  order: SearchResults['order'];
}

/** The suggestions share the count's line, so that no row moves when they appear or disappear. */
export function ResultHeading({
  resultCount,
  order,
  query,
  ...chipProps
}: Readonly<ResultHeadingProps>): ReactElement {
  const deferredQuery = useDeferredValue(query);
  const countText = resultCount === null ? undefined : formatVenueCount(resultCount);
  const debouncedCountText = useDebouncedValue(countText, undefined, DEBOUNCE_DELAY_MS);
  useVoiceOverAnnouncement(useIsFocused() ? debouncedCountText : undefined);
  return (
    <View style={styles.heading}>
      <Text variant="title" aria-live="polite" testID="result-count">
        {countText ?? exploreStrings.keepTyping}
      </Text>
      <SuggestionChips query={deferredQuery} {...chipProps} />
      {order !== 'relevance' && (
        <Text variant="meta" color="muted" style={styles.order}>
          {exploreStrings.orders[order]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginBottom: spacing.xs,
    paddingLeft: spacing.lg,
  },
  order: { paddingRight: spacing.lg },
});
