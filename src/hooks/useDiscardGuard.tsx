import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { BottomSheet } from '../components/BottomSheet';
import { DiscardConfirmation } from '../components/DiscardConfirmation';
import { useCloseScreen } from './useCloseScreen';
import type { NavigationAction } from '@react-navigation/native';

/**
 * Asks before the player leaves a form screen that `hasChanges`. Render
 * `discardSheet`, and call `closeSavedForm` to leave without the question.
 */
export function useScreenDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  // Behind another screen the question would be invisible, and block its Back.
  const isFocused = useIsFocused();
  const isSaved = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const keepEditing = () => setBlockedAction(null);
  // Otherwise the question could cover a raid that rings again.
  if (blockedAction && !hasChanges) {
    keepEditing();
  }

  // An action that has been prevented once passes when it is dispatched again.
  usePreventRemove(hasChanges && isFocused, ({ data }) => {
    if (isSaved.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  return {
    closeSavedForm() {
      isSaved.current = true;
      closeScreen();
    },
    discardSheet: (
      <BottomSheet onClose={keepEditing}>
        {blockedAction && (
          <DiscardConfirmation
            onCancel={keepEditing}
            onDiscard={() => {
              keepEditing();
              navigation.dispatch(blockedAction);
            }}
          />
        )}
      </BottomSheet>
    ),
  };
}

/**
 * The same for a form in a sheet. Pass `requestClose` as the sheet's `onClose`,
 * and render `discardConfirmation` instead of the form unless it is `null`.
 */
export function useSheetDiscardGuard(
  hasChanges: boolean,
  closeSheet: () => void,
) {
  const [isConfirming, setIsConfirming] = useState(false);
  const keepEditing = () => setIsConfirming(false);
  return {
    requestClose: () =>
      hasChanges ? setIsConfirming(!isConfirming) : closeSheet(),
    discardConfirmation: isConfirming ? (
      <DiscardConfirmation
        onCancel={keepEditing}
        onDiscard={() => {
          keepEditing();
          closeSheet();
        }}
      />
    ) : null,
  };
}
