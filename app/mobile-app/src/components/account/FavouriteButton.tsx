import type { ReactElement } from 'react';
import { sizes } from '@rambla/tokens';
import { IconButton } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useFavouriteActions } from '@/hooks/useFavouriteActions';
import { favouriteStrings } from '@/i18n/account.strings';

export function FavouriteButton({ venueId }: Readonly<{ venueId: string }>): ReactElement {
  const favourite = useAccount((state) =>
    state.favourites.find((item) => item.venueId === venueId),
  );
  const { addFavourite, removeFavourite } = useFavouriteActions();
  return (
    <IconButton
      role="checkbox"
      aria-checked={favourite !== undefined}
      accessibilityLabel={favouriteStrings.toggle}
      icon={favourite ? 'favorite' : 'favorite-border'}
      color={favourite ? 'onPrimary' : 'accent'}
      fill={favourite ? 'primary' : 'accentTonal'}
      size={sizes.control}
      onPress={() => (favourite ? removeFavourite(favourite) : addFavourite(venueId))}
      testID="favourite-button"
    />
  );
}
