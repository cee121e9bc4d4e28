import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@rambla/tokens';
import { Text } from '@/components/ui';
import type { SearchResults } from '@/hooks/useVenueSearch';
import { exploreStrings } from '@/i18n/explore.strings';
import { SuggestionChips, type SuggestionChipsProps } from './SuggestionChips';

interface ResultHeadingProps extends SuggestionChipsProps {
  title: string;
  order: SearchResults['order'];
}

/** The suggestions share the title's line, so that no row moves when they appear or disappear. */
export function ResultHeading({
  title,
  order,
  query,
  ...chipProps
}: Readonly<ResultHeadingProps>): ReactElement {
  const deferredQuery = useDeferredValue(query);
  return (
    <View style={styles.heading}>
      <Text variant="title" aria-live="polite" testID="result-count">
        {title}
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
