import type { Localized } from '@multipush/contract/text';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { AccountParams } from '../features/account/screens.tsx';
import type { AlertingParams } from '../features/alerting/screens.tsx';
import type { BrowserParams } from '../features/browser/screens.tsx';
import type { ChannelsParams } from '../features/channels/screens.tsx';
import type { InboxParams } from '../features/inbox/screens.tsx';
import type { SendingParams } from '../features/sending/screens.tsx';
import type { TeamsParams } from '../features/teams/screens.tsx';
import type { TopicsParams } from '../features/topics/screens.tsx';

type TabParams = Record<'Inbox' | 'Send' | 'Topics' | 'Account', undefined>;

type FeatureParams = InboxParams &
  BrowserParams &
  SendingParams &
  ChannelsParams &
  TopicsParams &
  TeamsParams &
  AccountParams &
  AlertingParams;

type RootParams = FeatureParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

/** A feature's screens by route name. They open above the tabs, and each draws its own header with `Screen`. */
export type Screens<Params> = { [Name in keyof Params & keyof RootParams]?: ComponentType<ScreenProps<Name>> };

export interface Tab {
  label: Localized;
  icon: LucideIcon;
  Screen: ComponentType;
}

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<RootParams>>();

/** Any other message needs a `push`, since `navigate` would reuse this screen and lose a reply that is typed there. */
export const showsMessage = (route: { name: string; params?: object } | undefined, messageId: string) =>
  route?.name === 'MessageDetail' &&
  route.params &&
  'messageId' in route.params &&
  route.params.messageId === messageId;
