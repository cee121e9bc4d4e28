import { artworkTints, stampInks, type ArtworkTint, type StampKind } from '@rambla/tokens';
import type { IconName } from '@/components/ui';
import { useScheme } from '@/theme';

export const STAMP_ICONS: Record<StampKind, IconName> = {
  art: 'palette',
  architecture: 'account-balance',
  entertainment: 'theater-comedy',
  hunt: 'diamond',
};

const TINTS: Record<StampKind, ArtworkTint> = {
  art: 'violet',
  architecture: 'blue',
  entertainment: 'teal',
  hunt: 'sand',
};

export function useStampColors(kind: StampKind): { ink: string; tint: string } {
  const scheme = useScheme();
  return { ink: stampInks[scheme][kind], tint: artworkTints[scheme][TINTS[kind]] };
}
