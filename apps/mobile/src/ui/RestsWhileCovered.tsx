import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

/** Goes around a FlashList. In a browser a covered screen's rows measure zero, and the list would mount them all. */
export function RestsWhileCovered({ children }: { children: ReactNode }) {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={isCovered ? 'hidden' : 'visible'}>{children}</Activity>;
}
