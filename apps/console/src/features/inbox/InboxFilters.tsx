import { Group, NativeSelect, SegmentedControl } from '@mantine/core';
import { isRefined } from '@multipush/client/inbox/filter';
import { useFindingWords } from '@multipush/client/inbox/finding-words';
import { useTokenChoices } from '@multipush/client/inbox/use-token-choices';
import { useInboxWords } from '@multipush/client/inbox/words';
import { InboxFilter } from '@multipush/contract/inbox';
import { ListFilter } from 'lucide-react';
import { useRef, useState } from 'react';
import { IconButton } from '../../ui/IconButton.tsx';
import { SearchInput } from '../../ui/SearchInput.tsx';
import classes from './inbox.module.css';
import { MoreFilters } from './MoreFilters.tsx';
import { useShortcuts } from './shortcuts.ts';

export function InboxFilters({ value, onChange }: { value: InboxFilter; onChange: (value: InboxFilter) => void }) {
  const t = useInboxWords();
  const finding = useFindingWords();
  const tokens = useTokenChoices(value.tokenId);
  const searchInput = useRef<HTMLInputElement>(null);
  useShortcuts({ search: () => searchInput.current?.focus() });
  const [wasOpened, setOpened] = useState(false);
  const isOpen = wasOpened || isRefined(value);

  // Folding them away clears them, so that nothing out of sight narrows the list.
  function toggle() {
    setOpened(!isOpen);
    if (isRefined(value)) onChange({ filter: value.filter, search: value.search, tokenId: value.tokenId });
  }

  return (
    <>
      <Group>
        <SearchInput
          ref={searchInput}
          label={t('search')}
          value={value.search ?? ''}
          onChange={(search) => onChange({ ...value, search })}
        />
        {(tokens.length > 1 || value.tokenId) && (
          <div className={classes.tokenFilter} data-folded={!isOpen && !value.tokenId}>
            <NativeSelect
              aria-label={t('filterByToken')}
              data={[
                { value: '', label: t('anyToken') },
                ...tokens.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={value.tokenId ?? ''}
              onChange={({ target }) => onChange({ ...value, tokenId: target.value || undefined })}
            />
          </div>
        )}
        <IconButton
          icon={ListFilter}
          label={finding('filters')}
          variant={isOpen ? 'light' : 'subtle'}
          aria-expanded={isOpen}
          onClick={toggle}
        />
      </Group>
      {isOpen && (
        <MoreFilters
          value={value}
          onChange={(changed) => {
            setOpened(true);
            onChange(changed);
          }}
        />
      )}
      <SegmentedControl
        aria-label={t('show')}
        data={InboxFilter.shape.filter.unwrap().options.map((filter) => ({ value: filter, label: t(filter) }))}
        value={value.filter}
        onChange={(filter) => onChange({ ...value, filter })}
      />
    </>
  );
}
