import type { AccountPlatform } from '../account.ts';

export const account: AccountPlatform = {};
