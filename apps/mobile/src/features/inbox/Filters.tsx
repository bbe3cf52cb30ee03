import { useTimeText } from '@multipush/client/i18n/time';
import { useFindingWords } from '@multipush/client/inbox/finding-words';
import { useTags } from '@multipush/client/inbox/use-tags';
import { useTokenChoices } from '@multipush/client/inbox/use-token-choices';
import { useInboxWords } from '@multipush/client/inbox/words';
import type { InboxFilter } from '@multipush/contract/inbox';
import { Priority } from '@multipush/contract/message';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Fieldset } from '../../ui/Fieldset.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { MomentPicker } from '../../ui/TimePickers';

interface Props {
  value: InboxFilter;
  onChange: (value: InboxFilter) => void;
}

const SPANS = [
  ['today', 0],
  ['week', 6],
  ['month', 29],
] as const;

function midnight(daysAgo: number) {
  const now = new Date();
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() - daysAgo).toISOString();
}

export function FilterButton({ value, onChange }: Props) {
  const t = useFindingWords();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={ListFilter} label={t('filters')} onPress={() => setOpen(true)} />
      {isOpen && <FilterSheet value={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}

function FilterSheet({ value, onChange, onClose }: Props & { onClose: () => void }) {
  const t = useFindingWords();
  const inboxWords = useInboxWords();
  const tokens = useTokenChoices(value.tokenId);
  const tags = useTags([value.tag]);
  const { since = midnight(6), until = midnight(-1) } = value;

  function choose(change: Partial<InboxFilter>) {
    onClose();
    onChange({ ...value, ...change });
  }

  return (
    <Sheet padded title={t('filters')} onClose={onClose}>
      <Choices
        label={t('priority')}
        options={Priority.options.map((priority) => [priority, inboxWords(priority)])}
        chosen={value.priority}
        onChoose={(priority) => choose({ priority })}
      />
      <Choices
        label={t('date')}
        options={[...SPANS.map(([name, days]) => [midnight(days), t(name)] as const), ['custom', t('custom')]]}
        chosen={value.until ? 'custom' : value.since}
        onChoose={(start) =>
          start === 'custom' ? onChange({ ...value, since, until }) : choose({ since: start, until: undefined })
        }
      />
      {value.until !== undefined && (
        <>
          <Fieldset label={t('from')}>
            <MomentPicker
              label={t('from')}
              value={new Date(since)}
              earliest={new Date(0)}
              latest={new Date(until)}
              onChange={(moment) => onChange({ ...value, since: moment.toISOString() })}
            />
          </Fieldset>
          <Fieldset label={t('to')}>
            <MomentPicker
              label={t('to')}
              value={new Date(until)}
              earliest={new Date(since)}
              latest={new Date(midnight(-1))}
              onChange={(moment) => onChange({ ...value, until: moment.toISOString() })}
            />
          </Fieldset>
        </>
      )}
      <Choices
        label={t('token')}
        options={tokens.map(({ id, name }) => [id, name])}
        chosen={value.tokenId}
        onChoose={(tokenId) => choose({ tokenId })}
      />
      <Choices
        label={t('tag')}
        options={tags.map((tag) => [tag, `#${tag}`])}
        chosen={value.tag}
        onChoose={(tag) => choose({ tag })}
      />
    </Sheet>
  );
}

interface ChoicesProps<Value> {
  label: string;
  options: (readonly [value: Value, label: string])[];
  chosen?: Value;
  /** Choosing the chosen one again chooses none. */
  onChoose: (value?: Value) => void;
}

function Choices<Value extends string>({ label, options, chosen, onChoose }: ChoicesProps<Value>) {
  if (options.length === 0) return null;
  return (
    <Fieldset label={label}>
      <Stack row wrap gap="sm">
        {options.map(([value, name]) => (
          <Chip
            key={value}
            label={name}
            selected={value === chosen}
            onPress={() => onChoose(value === chosen ? undefined : value)}
          />
        ))}
      </Stack>
    </Fieldset>
  );
}

/** Names the filters of the sheet that are in use. */
export function FilterBanner({ value: { filter, search, tokenId, tag, priority, since, until }, onChange }: Props) {
  const t = useFindingWords();
  const inboxWords = useInboxWords();
  const time = useTimeText();
  const token = useTokenChoices(tokenId).find(({ id }) => id === tokenId);
  const span = until ? 'between' : (SPANS.find(([, days]) => midnight(days) === since)?.[0] ?? 'since');
  const inUse = [
    token && inboxWords('onlyToken', { name: token.name }),
    tag && `#${tag}`,
    priority && inboxWords(priority),
    since && t(span, { since: time.full(since), until: time.full(until ?? since) }),
  ].filter(Boolean);
  if (inUse.length === 0) return null;

  const showAll = { label: inboxWords('showAll'), onPress: () => onChange({ filter, search }) };
  return <Banner flush tone="neutral" icon={ListFilter} text={inUse.join(' · ')} action={showAll} />;
}
