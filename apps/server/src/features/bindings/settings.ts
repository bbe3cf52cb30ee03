import { ClawBotSettings } from '../../channels/clawbot/settings.ts';
import { QqSettings } from '../../channels/qq/settings.ts';
import { WeChatSettings } from '../../channels/wechat/settings.ts';

export const BindingSettings = WeChatSettings.and(QqSettings).and(ClawBotSettings);
