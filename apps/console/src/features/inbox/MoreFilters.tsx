import { Button, Group, NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { tagSource } from '@multipush/client/alerting/use-mutes';
import { isRefined } from '@multipush/client/inbox/filter';
import { useFindingWords } from '@multipush/client/inbox/finding-words';
import { useTags } from '@multipush/client/inbox/use-tags';
import { useInboxWords } from '@multipush/client/inbox/words';
import type { InboxFilter } from '@multipush/contract/inbox';
import { Priority } from '@multipush/contract/message';
import { tagKey } from '@multipush/contract/tags';
import { useState } from 'react';
import { MuteMenu } from '../alerting/MuteMenu.tsx';

export function MoreFilters({ value, onChange }: { value: InboxFilter; onChange: (value: InboxFilter) => void }) {
  const t = useFindingWords();
  const inboxWords = useInboxWords();
  const { tag, priority, since, until, ...others } = value;
  const tags = useTags([tag]);
  return (
    <>
      <SimpleGrid cols={2} spacing="sm" verticalSpacing="sm">
        <NativeSelect
          label={t('tag')}
          data={[
            { value: '', label: t('anyTag') },
            ...tags.map((each) => ({ value: tagKey(each), label: `#${each}` })),
          ]}
          value={tagKey(tag ?? '')}
          onChange={({ target }) => onChange({ ...value, tag: tags.find((each) => tagKey(each) === target.value) })}
        />
        <NativeSelect
          label={t('priority')}
          data={[
            { value: '', label: t('anyPriority') },
            ...Priority.options.map((each) => ({ value: each, label: inboxWords(each) })),
          ]}
          value={priority ?? ''}
          onChange={({ target }) => onChange({ ...value, priority: Priority.safeParse(target.value).data })}
        />
        <DayField label={t('from')} value={since} onChange={(time) => onChange({ ...value, since: time })} />
        <DayField isEnd label={t('to')} value={until} onChange={(time) => onChange({ ...value, until: time })} />
      </SimpleGrid>
      {isRefined(value) && (
        <Group justify="space-between" mih={36}>
          <Button variant="subtle" size="compact-sm" onClick={() => onChange(others)}>
            {t('clearFilters')}
          </Button>
          {tag && <MuteMenu source={tagSource(tag)} />}
        </Group>
      )}
    </>
  );
}

interface DayProps {
  label: string;
  /** The moment at which the day begins, or else ends, in the reader's zone. */
  value?: string;
  isEnd?: boolean;
  onChange: (value?: string) => void;
}

function DayField({ label, value, isEnd, onChange }: DayProps) {
  // Swedish writes a date as the field does.
  const day = value ? new Date(Date.parse(value) - (isEnd ? 1 : 0)).toLocaleDateString('sv') : '';
  // A year passes through 0002, 0020 and 0202 as it is typed.
  const [halfTyped, setHalfTyped] = useState<string>();

  function change(typed: string) {
    const isWhole = /^([1-9]\d{3}-|$)/.test(typed);
    setHalfTyped(isWhole ? undefined : typed);
    if (isWhole) onChange(typed ? new Date(`${typed}T${isEnd ? 24 : '00'}:00`).toISOString() : undefined);
  }

  return (
    <TextInput
      type="date"
      label={label}
      max="2999-12-31"
      value={halfTyped ?? day}
      onChange={({ target }) => change(target.value)}
      onBlur={() => setHalfTyped(undefined)}
    />
  );
}
