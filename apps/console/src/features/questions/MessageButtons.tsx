import { Button, Group, Paper, Stack, Text } from '@mantine/core';
import {
  type Asked,
  type RequestButton,
  useActionsOf,
  useQuestion,
  useRequestButton,
} from '@multipush/client/questions/use-question';
import { useQuestionWords } from '@multipush/client/questions/words';
import type { Message } from '@multipush/contract/inbox';
import { Copy, ExternalLink, Zap } from 'lucide-react';
import { Banner } from '../../ui/Banner.tsx';
import { useCopy } from '../../ui/CopyButton.tsx';
import { TextAreaField } from '../../ui/fields.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { useDiscardGuard } from '../../ui/useDiscardGuard.ts';
import { questionIcons } from './QuestionBadge.tsx';

export default function MessageButtons({ message }: { message: Message }) {
  const { question, actions } = useActionsOf(message);
  const others = actions.flatMap((action, index) =>
    action.id ? [] : <ActionButton key={index} messageId={message.id} action={action} index={index} />,
  );
  return (
    <>
      {others.length > 0 && <Group>{others}</Group>}
      {question && <QuestionCard messageId={message.id} question={question} actions={actions} />}
    </>
  );
}

function ActionButton(props: RequestButton) {
  const { label, url, copy: text, request } = props.action;
  const copy = useCopy();
  const look = { variant: 'default', children: label };
  if (request) return <CallButton {...props} />;
  if (text) return <Button {...look} leftSection={<Copy size={16} />} onClick={() => copy(text)} />;
  return (
    <Button
      {...look}
      component="a"
      href={url}
      target="_blank"
      rel="noreferrer"
      leftSection={<ExternalLink size={16} />}
    />
  );
}

function CallButton(props: RequestButton) {
  const { note, tone = 'dimmed', isBusy, isOffline, call } = useRequestButton(props);
  return (
    <Group w="100%">
      <Button variant="default" leftSection={<Zap size={16} />} loading={isBusy} disabled={isOffline} onClick={call}>
        {props.action.label}
      </Button>
      <Text size="sm" c={tone} flex="1 1 200px" aria-live="polite">
        {note}
      </Text>
    </Group>
  );
}

/** The router heeds only its latest blocker, so an opened occurrence's empty reply must not have one. */
function DiscardGuard() {
  useDiscardGuard({ isDirty: true, isSubmitting: false });
  return null;
}

function QuestionCard(asked: Asked) {
  const t = useQuestionWords();
  const { state, tone, heading, time, control, replyHint, choices, error, isOffline, hasUnsentText } =
    useQuestion(asked);
  const { answer, allowReply } = asked.question;
  const lastVariant = choices.length > 1 ? 'subtle' : 'filled';
  return (
    <Paper component="section" aria-label={t('question')} withBorder p="md">
      {hasUnsentText && <DiscardGuard />}
      <Stack gap="md">
        <Group gap="md" wrap="nowrap">
          <IconTile icon={questionIcons[state]} tone={tone} />
          <Stack gap={0} miw={0}>
            <Text fw={600} c={state === 'expired' ? 'dimmed' : tone} aria-live="polite">
              {heading}
            </Text>
            <Text size="sm" c="dimmed">
              {time}
            </Text>
          </Stack>
        </Group>
        {answer?.text && <Text style={{ whiteSpace: 'pre-wrap' }}>{answer.text}</Text>}
        {state === 'open' && allowReply && (
          <TextAreaField control={control} name="text" label={t('reply')} description={replyHint} rows={2} />
        )}
        {state === 'open' && (
          <Group>
            {choices.map(({ label, action, isBusy, isDisabled, choose }) => (
              <Button
                key={action ?? ''}
                variant={action ? 'light' : lastVariant}
                loading={isBusy}
                disabled={isDisabled}
                onClick={choose}
              >
                {label}
              </Button>
            ))}
          </Group>
        )}
        {state === 'open' && isOffline && <Banner text={t('offline')} />}
        <Banner tone="danger" text={error} />
      </Stack>
    </Paper>
  );
}
