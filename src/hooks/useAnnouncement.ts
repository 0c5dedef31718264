import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader speak `text` when it appears or changes, unless its screen
 * is covered. `aria-live` is no substitute: iOS ignores it.
 */
export function useAnnouncement(text: string | null | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (text && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, navigation]);
}
