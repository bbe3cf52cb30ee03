import { languageOf } from '@multipush/client/i18n/words';
import { androidChannels } from '@multipush/contract/devices';
import { applicationId } from 'expo-application';
import { getLocales } from 'expo-localization';
import { AndroidImportance, deleteNotificationChannelAsync, setNotificationChannelAsync } from 'expo-notifications';
import { Linking } from 'react-native';

const CHANNELS = [
  { id: androidChannels.normal, name: { en: 'Messages', zh: '普通消息' }, vibrationPattern: [0, 250] },
  { id: androidChannels.high, name: { en: 'High priority', zh: '重要消息' }, vibrationPattern: [0, 400, 200, 400] },
  {
    id: androidChannels.urgent,
    name: { en: 'Urgent', zh: '紧急消息' },
    vibrationPattern: [0, 900, 300, 900, 300, 900],
  },
];

/** It had no vibration, and Android lets an app change little but the name of a channel that exists. */
const RETIRED_CHANNEL = 'messages';

/** For words that the system shows, outside the app. */
export const systemLanguage = () => languageOf(getLocales().map(({ languageTag }) => languageTag));

/** The server names one in every push, and Android asks for no permission until an app has one. */
export async function createChannels() {
  const language = systemLanguage();
  for (const { id, name, vibrationPattern } of CHANNELS) {
    await setNotificationChannelAsync(id, {
      name: name[language],
      importance: AndroidImportance.MAX,
      enableVibrate: true,
      vibrationPattern,
      bypassDnd: id === androidChannels.urgent,
    });
  }
  await deleteNotificationChannelAsync(RETIRED_CHANNEL);
}

/** Android ignores `bypassDnd` from an ordinary app, and leaves that switch to the user. */
export const openUrgentSettings = () =>
  Linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
    { key: 'android.provider.extra.APP_PACKAGE', value: applicationId ?? '' },
    { key: 'android.provider.extra.CHANNEL_ID', value: androidChannels.urgent },
  ]);
