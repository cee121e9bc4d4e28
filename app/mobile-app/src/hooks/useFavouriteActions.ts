import { useMemo } from 'react';
import type { Favourite } from '@rambla/core';
import { favouriteStrings } from '@/i18n/account.strings';
import { commonStrings } from '@/i18n/common.strings';
import { useServices, useStores } from './useAppContext';
import { useToast } from './useToast';

interface FavouriteActions {
  addFavourite(venueId: string): void;
  /** Offers Undo in a toast. */
  removeFavourite(favourite: Favourite): void;
}

export function useFavouriteActions(): FavouriteActions {
  const { account } = useStores();
  const { haptics } = useServices();
  const showToast = useToast();

  return useMemo(() => {
    const { setFavourite } = account.getState();
    const reportFailure = (): void => showToast({ message: commonStrings.saveFailed });

    return {
      addFavourite(venueId) {
        haptics.playFeedback('selection');
        setFavourite(venueId, true).then(
          () => showToast({ message: favouriteStrings.added }),
          reportFailure,
        );
      },

      removeFavourite({ venueId, createdAt }) {
        const owner = account.getState().user;
        const undoRemoval = (): void => {
          // The toast can outlast the session, and the favourite belongs to that account alone.
          if (owner && owner !== account.getState().user) return;
          setFavourite(venueId, true, createdAt).catch(reportFailure);
        };
        const action = { label: commonStrings.undo, onPress: undoRemoval };
        setFavourite(venueId, false).then(
          () => showToast({ message: favouriteStrings.removed, action }),
          reportFailure,
        );
      },
    };
  }, [account, haptics, showToast]);
}
