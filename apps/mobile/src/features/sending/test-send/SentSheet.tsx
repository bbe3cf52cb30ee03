import { useSendStory } from '@multipush/client/sending/use-sends';
import { useSendingWords } from '@multipush/client/sending/words';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { MessageId } from '../MessageId.tsx';
import { Outcomes } from '../Outcomes.tsx';

interface Props {
  messageId: string;
  warning?: string;
  onClose: () => void;
}

export function ScheduledSheet({ text, onClose }: { text: string; onClose: () => void }) {
  const t = useSendingWords();
  const navigation = useAppNavigation();

  function viewScheduled() {
    onClose();
    navigation.navigate('Scheduled');
  }

  return (
    <Sheet padded title={t('scheduled')} onClose={onClose}>
      <Banner tone="accent" icon={CalendarClock} text={text} />
      <Button label={t('viewScheduled')} onPress={viewScheduled} />
    </Sheet>
  );
}

export function SentSheet({ messageId, warning, onClose }: Props) {
  const t = useSendingWords();
  const navigation = useAppNavigation();
  const story = useSendStory(messageId).data;

  function viewDeliveries() {
    onClose();
    navigation.navigate('DeliveryDetail', { messageId });
  }

  return (
    <Sheet padded title={t('sent')} onClose={onClose}>
      {warning && <Banner text={warning} />}
      {story && <Outcomes deliveries={story.items} />}
      <MessageId id={messageId} />
      <Button label={t('viewDeliveries')} onPress={viewDeliveries} />
    </Sheet>
  );
}
