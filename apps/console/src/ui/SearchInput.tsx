import { CloseButton, TextInput } from '@mantine/core';
import { useCommonWords } from '@multipush/client/i18n/common';
import { limits } from '@multipush/contract/limits';
import { Search } from 'lucide-react';
import type { KeyboardEvent, Ref } from 'react';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
  ref?: Ref<HTMLInputElement>;
}

/** Hands the keyboard back to the list, unless the key ends an input method's word. */
function leave({ key, currentTarget, nativeEvent }: KeyboardEvent<HTMLElement>) {
  if ((key === 'Enter' || key === 'Escape') && !nativeEvent.isComposing) currentTarget.blur();
}

export function SearchInput({ label, value, onChange, ref }: Props) {
  const common = useCommonWords();
  return (
    <TextInput
      ref={ref}
      role="searchbox"
      flex={1}
      aria-label={label}
      placeholder={label}
      maxLength={limits.title}
      leftSection={<Search size={16} />}
      rightSection={value && <CloseButton aria-label={common('clearSearch')} onClick={() => onChange('')} />}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      onKeyDown={leave}
    />
  );
}
