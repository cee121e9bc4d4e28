import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Venue } from '@rambla/core';
import { useContent } from '@/hooks/useContent';
import { ResultRow, type SharedResultRowProps } from './ResultRow';

/** The rows that fit above the keyboard. */
export const TOP_RESULT_COUNT = 3;

interface TopResultsProps extends SharedResultRowProps {
  venues: readonly Venue[];
}

/**
 * The first rows. Without results they are mounted but hidden, because the next keystroke can
 * update them faster than it could mount them.
 */
export function TopResults({ venues, ...rowProps }: Readonly<TopResultsProps>): ReactElement {
  const allVenues = useContent((state) => state.venues);
  const hasResults = venues.length > 0;
  const topVenues = (hasResults ? venues : allVenues).slice(0, TOP_RESULT_COUNT);
  return (
    <View style={!hasResults && styles.hidden}>
      {topVenues.map((venue, index) => (
        <ResultRow
          key={index}
          venue={venue}
          isFirst={index === 0}
          isLast={index === venues.length - 1}
          isArtworkDeferred
          {...rowProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
