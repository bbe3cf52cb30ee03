import { useSendStory } from '@multipush/client/sending/use-sends';
import { useSendingWords } from '@multipush/client/sending/words';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { MessageId } from '../MessageId.tsx';
import { Outcomes } from '../Outcomes.tsx';

export function SentSheet({ messageId, onClose }: { messageId: string; onClose: () => void }) {
  const t = useSendingWords();
  const navigation = useAppNavigation();
  const story = useSendStory(messageId).data;

  function viewDeliveries() {
    onClose();
    navigation.navigate('DeliveryDetail', { messageId });
  }

  return (
    <Sheet padded title={t('sent')} onClose={onClose}>
      {story && <Outcomes deliveries={story.items} />}
      <MessageId id={messageId} />
      <Button label={t('viewDeliveries')} onPress={viewDeliveries} />
    </Sheet>
  );
}
