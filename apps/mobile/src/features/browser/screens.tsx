import type { Screens } from '../../navigation/routes.ts';
import { BrowserScreen } from './BrowserScreen.tsx';

export type BrowserParams = { Browser: { url: string } };

export const browserScreens: Screens<BrowserParams> = { Browser: BrowserScreen };
