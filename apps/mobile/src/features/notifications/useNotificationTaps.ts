import { useInbox } from '@multipush/client/inbox/context';
import { Id } from '@multipush/contract/text';
import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePlatform } from '../../platform/platform.ts';

/** A tap opens the message and marks it read, even if its body cannot be loaded just then. */
export function useNotificationTaps(navigation: NavigationContainerRef<ReactNavigation.RootParamList> | undefined) {
  const { notifications } = usePlatform();
  const inbox = useInbox();

  useEffect(() => {
    if (!navigation) return;
    return notifications.onTap((tapped) => {
      const messageId = Id.safeParse(tapped).data;
      if (!messageId) return;
      void inbox.markRead(messageId);
      navigation.navigate('MessageDetail', { messageId });
    });
  }, [navigation, notifications, inbox]);
}
