import { useAlertWords } from '@multipush/client/alerting/alert-words';
import { useApi } from '@multipush/client/api/context';
import { useOutcome } from '@multipush/client/forms/actions';
import { useInbox } from '@multipush/client/inbox/context';
import { acknowledgeAlert } from '@multipush/contract/alerts';
import { Id } from '@multipush/contract/text';
import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { showsMessage } from '../../navigation/routes.ts';
import { usePlatform } from '../../platform/platform.ts';

/** A tap opens the message and marks it read, even if its body cannot be loaded just then. */
export function useNotificationTaps(navigation: NavigationContainerRef<ReactNavigation.RootParamList> | undefined) {
  const { notifications } = usePlatform();
  const t = useAlertWords();
  const api = useApi();
  const tell = useOutcome();
  const inbox = useInbox();

  const acknowledge = useEffectEvent((pressed: unknown) => {
    const id = Id.safeParse(pressed).data;
    if (id) tell(api.call(acknowledgeAlert, { params: { id } }).then(inbox.sync), t('acknowledged'));
  });
  useEffect(() => notifications.onAcknowledge?.((pressed) => acknowledge(pressed)), [notifications]);

  useEffect(() => {
    if (!navigation) return;
    return notifications.onTap((tapped) => {
      const messageId = Id.safeParse(tapped).data;
      if (!messageId) return;
      void inbox.markRead(messageId);
      if (showsMessage(navigation.getCurrentRoute(), messageId)) return;
      navigation.dispatch(StackActions.push('MessageDetail', { messageId }));
    });
  }, [navigation, notifications, inbox]);
}
