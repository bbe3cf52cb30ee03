import { usePostWords } from '@multipush/client/topics/post-words';
import { useComposer } from '@multipush/client/topics/use-composer';
import { useTopic } from '@multipush/client/topics/use-topics';
import { limits } from '@multipush/contract/limits';
import { Link } from '@multipush/contract/text';
import { canBroadcast, type Topic } from '@multipush/contract/topics';
import { titleOf } from '@multipush/render';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { ErrorText } from '../../../ui/ErrorText.tsx';
import { Group } from '../../../ui/Group.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { Segmented } from '../../../ui/Segmented.tsx';
import { useDiscardGuard } from '../../../ui/useDiscardGuard.ts';
import { Found } from '../Found.tsx';
import { PostView } from '../PostView.tsx';
import { TopicNotice } from '../TopicFacts.tsx';
import { DraftFields, type DraftProps } from './DraftFields.tsx';

const MODES = ['write', 'preview'] as const;

export function ComposerScreen({ route }: ScreenProps<'BroadcastComposer'>) {
  return (
    <Found title={usePostWords()('broadcast')} query={useTopic(route.params.topicId)}>
      {(topic) => <Composer topic={topic} />}
    </Found>
  );
}

function Composer({ topic }: { topic: Topic }) {
  const t = usePostWords();
  const { form, publish } = useComposer(topic.id);
  const { control, formState } = form;
  const { root: failure, ...fieldErrors } = formState.errors;
  const isForLater = useWatch({ control, name: 'sendAt' }) !== '';
  const leave = useDiscardGuard(formState.isDirty);
  const [mode, setMode] = useState<(typeof MODES)[number]>('write');
  // A fault must be seen, and the preview shows no fields.
  if (mode === 'preview' && Object.keys(fieldErrors).length > 0) setMode('write');

  const send = publish(() => leave());

  const footer = (
    <>
      <ErrorText>{failure?.message}</ErrorText>
      <Button
        icon={isForLater ? CalendarClock : Megaphone}
        label={isForLater ? t('schedule') : t('send', { count: topic.subscriberCount })}
        disabled={!canBroadcast(topic)}
        busy={formState.isSubmitting}
        onPress={send}
      />
    </>
  );
  return (
    <Screen title={t('broadcastTo', { name: topic.name })} footer={footer}>
      {!canBroadcast(topic) && <TopicNotice topic={topic} />}
      <Segmented
        label={t('mode')}
        options={MODES.map((value) => ({ value, label: t(value) }))}
        value={mode}
        onChange={(chosen) => {
          form.clearErrors();
          setMode(chosen);
        }}
      />
      {mode === 'write' ? <DraftFields control={control} /> : <Preview control={control} source={topic.name} />}
    </Screen>
  );
}

function Preview({ control, source }: DraftProps & { source: string }) {
  const t = usePostWords();
  const [now] = useState(() => new Date().toISOString());
  const { title = '', content = '', url, priority = 'normal', sendAt } = useWatch({ control });
  const body = { content, contentType: 'markdown' } as const;
  if (!title.trim() && !content.trim()) {
    return <EmptyState icon={Eye} tone="neutral" title={t('nothingToPreview')} hint={t('nothingToPreviewHint')} />;
  }
  return (
    <Group padded>
      <PostView
        {...body}
        title={title.trim() || titleOf(body, limits.title)}
        url={Link.safeParse(url).data ?? null}
        priority={priority}
        source={source}
        sendAt={sendAt || now}
      />
    </Group>
  );
}
