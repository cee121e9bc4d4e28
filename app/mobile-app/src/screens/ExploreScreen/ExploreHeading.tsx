import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { lineHeights, spacing } from '@rambla/tokens';
import { PageHeading } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { exploreStrings } from '@/i18n/explore.strings';
import { Skyline } from './Skyline';

const MIN_WIDTH_FOR_SKYLINE = 375;

/** The height at the default text size. */
export const DEFAULT_HEADING_HEIGHT = spacing.md + 2 * lineHeights.heading + spacing.md;

export const ExploreHeading = memo(function ExploreHeading(): ReactElement {
  const { city } = useServices();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.heading}>
      {width / fontScale >= MIN_WIDTH_FOR_SKYLINE && <Skyline style={styles.skyline} />}
      <PageHeading title={exploreStrings.getTitle(city.name)} subtitle={exploreStrings.subtitle} />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.md },
  skyline: { position: 'absolute', right: spacing.xxl, bottom: 0 },
});
