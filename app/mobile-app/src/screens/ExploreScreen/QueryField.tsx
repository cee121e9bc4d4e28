import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SearchField } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { exploreStrings } from '@/i18n/explore.strings';
import type { CriteriaStore } from './criteria.store';

export function QueryField({
  criteriaStore,
}: Readonly<{ criteriaStore: CriteriaStore }>): ReactElement {
  const { criteria, updateCriteria } = useStore(criteriaStore);
  const setQuery = useCallback((query: string) => updateCriteria({ query }), [updateCriteria]);
  const isCompactLayout = useIsCompactLayout();
  return (
    <SearchField
      accessibilityLabel={exploreStrings.searchLabel}
      placeholder={
        isCompactLayout ? exploreStrings.shortSearchPlaceholder : exploreStrings.searchPlaceholder
      }
      maxLength={200}
      value={criteria.query}
      onChangeText={setQuery}
      testID="search-input"
    />
  );
}
