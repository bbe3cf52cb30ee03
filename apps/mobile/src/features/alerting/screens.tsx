import type { Screens } from '../../navigation/routes.ts';

export type AlertingParams = {};

export const alertingScreens: Screens<AlertingParams> = {};
