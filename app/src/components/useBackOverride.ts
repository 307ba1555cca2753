import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { confirmAction, type ConfirmOptions } from './overlays/overlayStore';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `isEnabled`, the back button, the back swipe and Android's back key call `onBack` instead
 * of leaving the screen. `onBack` can still leave with `leaveScreen`.
 */
export function useBackOverride(
  isEnabled: boolean,
  onBack: (leaveScreen: () => void) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    const leaveScreen = (): void => navigation.dispatch(action);
    if (BACK_ACTION_TYPES.includes(action.type)) onBack(leaveScreen);
    else leaveScreen();
  });
}

/** While `isEnabled`, going back needs the user's confirmation. */
export function useBackConfirmation(isEnabled: boolean, options: ConfirmOptions): void {
  useBackOverride(isEnabled, (leaveScreen) => {
    void confirmAction(options).then((isConfirmed) => {
      if (isConfirmed) leaveScreen();
    });
  });
}
