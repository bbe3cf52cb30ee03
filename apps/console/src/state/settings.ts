import { useColorScheme } from '@mantine/hooks';
import type { Appearance } from '@multipush/client/account/use-appearance';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface Settings extends Appearance {
  consentAt?: string;
  /** Who turned desktop notifications on in this browser. */
  notifiedUserId?: string;
}

export const useSettings = create(
  persist((): Settings => ({ theme: 'system', language: 'system' }), { name: 'multipush.console' }),
);

export const changeSettings = (change: Partial<Settings>) => void useSettings.setState(change);

addEventListener('storage', () => void useSettings.persist.rehydrate());

export function useScheme() {
  const chosen = useSettings(({ theme }) => theme);
  const ofSystem = useColorScheme(undefined, { getInitialValueInEffect: false });
  return chosen === 'system' ? ofSystem : chosen;
}
