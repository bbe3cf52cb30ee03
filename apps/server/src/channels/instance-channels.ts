import { webhook } from './webhook.ts';

export const instanceChannels = [webhook];
