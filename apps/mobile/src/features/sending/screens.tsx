import type { Screens, Tab } from '../../navigation/routes.ts';

export type SendingParams = {
  Tokens: undefined;
  DeliveryDetail: { messageId: string };
};

export const sendingScreens: Screens<SendingParams> = {};

export const sendingTab: Tab | undefined = undefined;
