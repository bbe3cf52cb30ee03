import type { SignInMethod } from '@multipush/contract/account';
import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import type { Settings } from '../../settings.ts';

export const providerMethods = (_settings: Settings): SignInMethod[] => [];

export function addAccount(_api: Api, _parts: Parts) {}
