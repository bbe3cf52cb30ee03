import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Goes around a FlashList. In a browser, a covered screen has no size, so the list would find its rows
 * 0 tall and mount every one of them to fill the view.
 */
export function WhileShown({ children }: { children: ReactNode }) {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={isCovered ? 'hidden' : 'visible'}>{children}</Activity>;
}
