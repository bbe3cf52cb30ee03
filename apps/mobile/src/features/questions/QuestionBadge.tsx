import { useQuestionState } from '@multipush/client/questions/use-question-state';
import type { Question } from '@multipush/contract/actions';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { Badge } from '../../ui/Badge.tsx';

export const questionIcons = { open: MessageCircleQuestionMark, answered: CircleCheck, expired: TimerOff };

export function QuestionBadge({ question }: { question: Question }) {
  const { state, tone, label } = useQuestionState(question);
  return <Badge label={label} tone={tone} icon={questionIcons[state]} />;
}
