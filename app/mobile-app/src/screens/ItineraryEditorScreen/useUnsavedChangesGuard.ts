import { useEffect, useState } from 'react';
import {
  CommonActions,
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';

interface UnsavedChangesGuard {
  /** Whether an attempt to leave is waiting for `confirmLeave` or `cancelLeave`. */
  isConfirming: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Goes back without asking, for use after a save or a deletion. */
  leaveScreen(): void;
}

/** Intercepts every way of leaving: the header, Android's back button and the iOS swipe. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [approvedAction, setApprovedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges && !approvedAction, ({ data }) => {
    setBlockedAction(data.action);
    // The dialog renders only while focused. `target` selects this editor if the stack has two.
    if (!navigation.isFocused()) {
      navigation.dispatch({
        ...StackActions.popTo('ItineraryEditor', undefined, { merge: true }),
        target: navigation.getState()?.key,
      });
    }
  });

  // Dispatched after the render that lifts the guard and closes the dialog.
  useEffect(() => {
    if (approvedAction) navigation.dispatch(approvedAction);
  }, [approvedAction, navigation]);

  return {
    isConfirming: blockedAction !== undefined && !approvedAction,
    confirmLeave: () => setApprovedAction(blockedAction),
    cancelLeave: () => setBlockedAction(undefined),
    leaveScreen: () => setApprovedAction((action) => action ?? CommonActions.goBack()),
  };
}
