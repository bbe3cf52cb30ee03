import { Group, Input, SegmentedControl, TextInput } from '@mantine/core';
import { localInputValue } from '@multipush/client/i18n/time';
import { usePostWords } from '@multipush/client/topics/post-words';
import { sendTimeRange } from '@multipush/client/topics/use-composer';
import { useWords } from './words.ts';

/** Fails the form's check. An empty value would mean now. */
const HALF_TYPED = '?';
const MODES = ['now', 'later'] as const;

interface Props {
  /** An ISO time, or empty for now. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

export function SendTimeInput({ value, onChange, error }: Props) {
  const t = usePostWords();
  const own = useWords();
  const { earliest, suggested, latest } = sendTimeRange();
  return (
    <Group gap="lg" align="start">
      <Input.Wrapper label={t('when')} labelElement="div" flex="1 1 140px">
        <SegmentedControl
          fullWidth
          aria-label={t('when')}
          data={MODES.map((mode) => ({ value: mode, label: t(mode) }))}
          value={value ? 'later' : 'now'}
          onChange={(mode) => onChange(mode === 'now' ? '' : suggested.toISOString())}
        />
      </Input.Wrapper>
      {value && (
        <TextInput
          type="datetime-local"
          flex="2 1 220px"
          label={t('sendTime')}
          min={localInputValue(earliest)}
          max={localInputValue(latest)}
          defaultValue={value === HALF_TYPED ? undefined : localInputValue(value)}
          error={error && value === HALF_TYPED ? own('halfTypedTime') : error}
          onChange={({ target }) => onChange(new Date(target.value).toJSON() ?? HALF_TYPED)}
        />
      )}
    </Group>
  );
}
