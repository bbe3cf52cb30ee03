import type { SignInMethod } from '@multipush/contract/account';
import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import type { Settings } from '../../settings.ts';
import { addWebLogin } from '../web-login/routes.ts';

export const providerMethods = (_settings: Settings): SignInMethod[] => [];

export function addAccount(api: Api, parts: Parts) {
  addWebLogin(api, parts);
}
