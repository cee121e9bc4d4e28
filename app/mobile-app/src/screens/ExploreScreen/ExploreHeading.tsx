import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lineHeights, spacing } from '@rambla/tokens';
import { PageHeading } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { exploreStrings } from '@/i18n/explore.strings';

/** The height at the default text size. */
export const DEFAULT_HEADING_HEIGHT = spacing.lg + 2 * lineHeights.heading + spacing.xs;

export const ExploreHeading = memo(function ExploreHeading(): ReactElement {
  const { city } = useServices();
  return (
    <View style={styles.heading}>
      <PageHeading title={exploreStrings.getTitle(city.name)} subtitle={exploreStrings.subtitle} />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
