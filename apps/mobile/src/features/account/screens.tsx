import type { Screens, Tab } from '../../navigation/routes.ts';

export type AccountParams = {};

export const accountScreens: Screens<AccountParams> = {};

export const accountTab: Tab | undefined = undefined;
