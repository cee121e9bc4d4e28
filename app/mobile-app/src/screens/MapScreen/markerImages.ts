import type { VenueStatus } from '@rambla/core';
import type { ColorScheme } from '@rambla/tokens';
import closedDarkSelected from '../../../assets/markers/closed-dark-selected.png';
import closedDark from '../../../assets/markers/closed-dark.png';
import closedLightSelected from '../../../assets/markers/closed-light-selected.png';
import closedLight from '../../../assets/markers/closed-light.png';
import openDarkSelected from '../../../assets/markers/open-dark-selected.png';
import openDark from '../../../assets/markers/open-dark.png';
import openLightSelected from '../../../assets/markers/open-light-selected.png';
import openLight from '../../../assets/markers/open-light.png';
import unknownDarkSelected from '../../../assets/markers/unknown-dark-selected.png';
import unknownDark from '../../../assets/markers/unknown-dark.png';
import unknownLightSelected from '../../../assets/markers/unknown-light-selected.png';
import unknownLight from '../../../assets/markers/unknown-light.png';

type MarkerImages = Record<ColorScheme, Record<VenueStatus, number>>;

/** Images instead of `pinColor`: Android keeps only the hue of that, so grey would turn red. */
export const markerImages: MarkerImages = {
  light: { open: openLight, closed: closedLight, unknown: unknownLight },
  dark: { open: openDark, closed: closedDark, unknown: unknownDark },
};

export const selectedMarkerImages: MarkerImages = {
  light: { open: openLightSelected, closed: closedLightSelected, unknown: unknownLightSelected },
  dark: { open: openDarkSelected, closed: closedDarkSelected, unknown: unknownDarkSelected },
};
