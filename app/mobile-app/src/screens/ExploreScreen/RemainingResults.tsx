import {
  createContext,
  memo,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Venue } from '@rambla/core';
import { useBottomPadding } from '@/components/ui';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { ResultRow, type SharedResultRowProps } from './ResultRow';
import { TOP_RESULT_COUNT } from './TopResults';

/** Short, because each change of the results renders every mounted row again. */
const DRAW_DISTANCE = 100;

/** The header arrives by context, so that a change to it doesn't render the list. */
export const ResultHeaderContext = createContext<ReactNode>(null);

function ResultHeader(): ReactNode {
  return useContext(ResultHeaderContext);
}

interface RemainingResultsProps extends SharedResultRowProps {
  ref: Ref<FlashListRef<Venue>>;
  /** All results, including the top ones that the header shows. */
  venues: readonly Venue[];
}

export const RemainingResults = memo(function RemainingResults({
  ref,
  venues,
  ...rowProps
}: Readonly<RemainingResultsProps>): ReactElement {
  const remainingVenues = useMemo(() => venues.slice(TOP_RESULT_COUNT), [venues]);
  const paddingBottom = useBottomPadding();
  const refreshProps = useContentRefresh();
  return (
    <FlashList
      ref={ref}
      data={remainingVenues}
      drawDistance={DRAW_DISTANCE}
      renderItem={({ item, index }) => (
        <ResultRow
          venue={item}
          isFirst={false}
          isLast={index === remainingVenues.length - 1}
          {...rowProps}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={ResultHeader}
      ListHeaderComponentStyle={styles.header}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      testID="result-list"
      {...refreshProps}
    />
  );
});

// The header's overlay must be drawn over the rows.
const styles = StyleSheet.create({ header: { zIndex: 1 } });
