import { useQuestionState } from '@multipush/client/questions/use-question-state';
import type { Question } from '@multipush/contract/actions';
import { CircleCheck, MessageCircleQuestionMark, TimerOff } from 'lucide-react';
import { ToneBadge } from '../../ui/ToneBadge.tsx';

export const questionIcons = { open: MessageCircleQuestionMark, answered: CircleCheck, expired: TimerOff };

export function QuestionBadge({ question }: { question: Question }) {
  const { state, tone, label } = useQuestionState(question);
  return (
    <ToneBadge tone={tone} icon={questionIcons[state]}>
      {label}
    </ToneBadge>
  );
}
