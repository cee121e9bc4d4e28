import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lineHeights, spacing } from '@rambla/tokens';
import { Deferred, PageHeading } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { exploreStrings } from '@/i18n/explore.strings';
import { Skyline } from './Skyline';

/** The height at the default text size. */
export const DEFAULT_HEADING_HEIGHT = spacing.md + 2 * lineHeights.heading + spacing.md;

// On a narrow screen, or with enlarged text, the words would run into the skyline.
const MIN_WIDTH_FOR_SKYLINE = 375;
const MAX_HEIGHT_FOR_SKYLINE = DEFAULT_HEADING_HEIGHT + 2;

interface ExploreHeadingProps {
  /** The skyline has no baseline of its own, so it needs the search field below the heading. */
  hasSkyline: boolean;
}

export const ExploreHeading = memo(function ExploreHeading({
  hasSkyline,
}: Readonly<ExploreHeadingProps>): ReactElement {
  const { city } = useServices();
  const [hasRoomForSkyline, setHasRoomForSkyline] = useState(true);
  return (
    <View
      style={styles.heading}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width === 0) return;
        setHasRoomForSkyline(
          layout.width >= MIN_WIDTH_FOR_SKYLINE && layout.height <= MAX_HEIGHT_FOR_SKYLINE,
        );
      }}
    >
      {hasSkyline && hasRoomForSkyline && (
        <Deferred>
          <Skyline style={styles.skyline} />
        </Deferred>
      )}
      <PageHeading title={exploreStrings.getTitle(city.name)} subtitle={exploreStrings.subtitle} />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.md },
  skyline: { position: 'absolute', right: spacing.xxl, bottom: 0 },
});
