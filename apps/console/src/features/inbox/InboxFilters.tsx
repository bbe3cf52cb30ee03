import { Group, NativeSelect, SegmentedControl } from '@mantine/core';
import { useTokenChoices } from '@multipush/client/inbox/use-token-choices';
import { useInboxWords } from '@multipush/client/inbox/words';
import { InboxFilter } from '@multipush/contract/inbox';
import { useRef } from 'react';
import { SearchInput } from '../../ui/SearchInput.tsx';
import { useShortcuts } from './shortcuts.ts';

export function InboxFilters({ value, onChange }: { value: InboxFilter; onChange: (value: InboxFilter) => void }) {
  const t = useInboxWords();
  const tokens = useTokenChoices(value.tokenId);
  const searchInput = useRef<HTMLInputElement>(null);
  useShortcuts({ search: () => searchInput.current?.focus() });
  return (
    <>
      <Group wrap="nowrap">
        <SearchInput
          ref={searchInput}
          label={t('search')}
          value={value.search ?? ''}
          onChange={(search) => onChange({ ...value, search })}
        />
        {(tokens.length > 1 || value.tokenId) && (
          <NativeSelect
            w={116}
            aria-label={t('filterByToken')}
            data={[{ value: '', label: t('anyToken') }, ...tokens.map(({ id, name }) => ({ value: id, label: name }))]}
            value={value.tokenId ?? ''}
            onChange={({ target }) => onChange({ ...value, tokenId: target.value || undefined })}
          />
        )}
      </Group>
      <SegmentedControl
        aria-label={t('show')}
        data={InboxFilter.shape.filter.unwrap().options.map((filter) => ({ value: filter, label: t(filter) }))}
        value={value.filter}
        onChange={(filter) => onChange({ ...value, filter })}
      />
    </>
  );
}
