import { z } from 'zod';
import { AppleSettings } from '../../outside/identity/apple.ts';
import { WeChatSignInSettings } from '../../outside/identity/wechat.ts';

export const AccountSettings = z.intersection(AppleSettings, WeChatSignInSettings);
