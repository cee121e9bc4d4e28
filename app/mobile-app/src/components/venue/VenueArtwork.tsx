import { memo, useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Image } from 'expo-image';
import type { Venue } from '@rambla/core';
import { artworkTints, motion, radii } from '@rambla/tokens';
import { useScheme } from '@/theme';
import { getVenueArtwork } from '@/theme/venueArtwork';

const PICTURE_SCALE = 0.64;

interface PictureProps {
  image: number;
  size: number;
}

const PictureImage = memo(function PictureImage({
  image,
  size,
}: Readonly<PictureProps>): ReactElement {
  return <Image accessibilityLabel="" source={image} style={{ width: size, height: size }} />;
});

/** An image is decoded asynchronously, so rendering it with the text would only delay the text. */
function Picture({ image, size }: Readonly<PictureProps>): ReactElement | null {
  const deferredImage = useDeferredValue<number | null>(image, null);
  return deferredImage === null ? null : <PictureImage image={deferredImage} size={size} />;
}

interface VenueArtworkProps {
  venue: Pick<Venue, 'category' | 'subcategory' | 'photoUrl'>;
  /** The side of the square tile. `style` can widen the tile without scaling the picture. */
  size?: number;
  style?: StyleProp<ViewStyle>;
  /** Drawn behind the picture. */
  backdrop?: ReactNode;
}

/** The picture of the venue's type on a tinted ground, covered by its photo once that loads. */
export function VenueArtwork({
  venue,
  size = 52,
  style,
  backdrop,
}: Readonly<VenueArtworkProps>): ReactElement {
  const [failedPhotoUrl, setFailedPhotoUrl] = useState<string>();
  const { image, tint } = getVenueArtwork(venue);
  const backgroundColor = artworkTints[useScheme()][tint];
  const { photoUrl } = venue;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor }, style]}>
      {backdrop}
      <Picture image={image} size={Math.round(size * PICTURE_SCALE)} />
      {photoUrl !== undefined && photoUrl !== failedPhotoUrl && (
        <Image
          accessibilityLabel=""
          source={{ uri: photoUrl }}
          recyclingKey={photoUrl}
          transition={motion.revealDurationMs}
          onError={() => setFailedPhotoUrl(photoUrl)}
          style={StyleSheet.absoluteFill}
          testID="venue-photo"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
});
