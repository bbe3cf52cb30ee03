import {
  type Asked,
  type RequestButton,
  useActionsOf,
  useQuestion,
  useRequestButton,
} from '@multipush/client/questions/use-question';
import { useQuestionWords } from '@multipush/client/questions/words';
import { radius, space } from '@multipush/client/theme';
import type { Message } from '@multipush/contract/inbox';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Zap from 'lucide-react-native/icons/zap';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { inkOf } from '../../ui/Icon.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { FormField } from '../../ui/TextField.tsx';
import { makeStyles } from '../../ui/theme.ts';
import { useCopy } from '../../ui/useCopy.ts';
import { useDiscardGuard } from '../../ui/useDiscardGuard.ts';
import { useOpenLink } from '../browser/useOpenLink.ts';
import { questionIcons } from './QuestionBadge.tsx';

export function MessageButtons({ message }: { message: Message }) {
  const { question, actions } = useActionsOf(message);
  const others = actions.flatMap((action, index) =>
    action.id ? [] : <ActionButton key={index} messageId={message.id} action={action} index={index} />,
  );
  return (
    <>
      {others.length > 0 && <Stack gap="sm">{others}</Stack>}
      {question && <QuestionCard messageId={message.id} question={question} actions={actions} />}
    </>
  );
}

function ActionButton(props: RequestButton) {
  const { label, url, copy: text } = props.action;
  const openLink = useOpenLink();
  const copy = useCopy();
  if (url) return <Button variant="neutral" icon={ExternalLink} label={label} onPress={() => openLink(url)} />;
  if (text) return <Button variant="neutral" icon={Copy} label={label} onPress={() => copy(text)} />;
  return <CallButton {...props} />;
}

function CallButton(props: RequestButton) {
  const { note, tone = 'muted', isBusy, isOffline, call } = useRequestButton(props);
  return (
    <Stack gap="xs">
      <Button
        variant="neutral"
        icon={Zap}
        label={props.action.label}
        busy={isBusy}
        disabled={isOffline}
        onPress={call}
      />
      <Text variant="secondary" color={tone} centered aria-live="polite">
        {note}
      </Text>
    </Stack>
  );
}

function QuestionCard(asked: Asked) {
  const t = useQuestionWords();
  const styles = useStyles();
  const { state, tone, heading, time, control, replyHint, choices, error, isOffline, hasUnsentText } =
    useQuestion(asked);
  const { answer, allowReply } = asked.question;
  const lastVariant = choices.length > 1 ? 'plain' : 'primary';
  useDiscardGuard(hasUnsentText);
  return (
    <Stack role="region" aria-label={t('question')} gap="md" style={styles.card}>
      <Stack row gap="md">
        <IconTile icon={questionIcons[state]} tone={tone} />
        <Stack grow>
          <Text strong color={inkOf(tone)} aria-live="polite">
            {heading}
          </Text>
          {time && (
            <Text variant="secondary" color="muted" tabular>
              {time}
            </Text>
          )}
        </Stack>
      </Stack>
      {answer?.text && <Text selectable>{answer.text}</Text>}
      {state === 'open' && allowReply && (
        <FormField control={control} name="text" label={t('reply')} hint={replyHint} multiline style={styles.reply} />
      )}
      {state === 'open' && (
        <Stack gap="sm">
          {choices.map(({ label, action, isBusy, isDisabled, choose }) => (
            <Button
              key={action ?? ''}
              variant={action ? 'secondary' : lastVariant}
              label={label}
              busy={isBusy}
              disabled={isDisabled}
              onPress={choose}
            />
          ))}
          {isOffline && (
            <Text variant="secondary" color="warning">
              {t('offline')}
            </Text>
          )}
        </Stack>
      )}
      <ErrorText>{error}</ErrorText>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { padding: space.md, borderRadius: radius.group, borderWidth: 1, borderColor: colors.border },
  reply: { minHeight: 66 },
}));
