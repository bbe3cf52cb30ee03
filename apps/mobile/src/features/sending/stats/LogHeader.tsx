import { useCommonWords } from '@multipush/client/i18n/common';
import { useRetryAllFailed } from '@multipush/client/sending/use-retry-all';
import type { LogFilter } from '@multipush/client/sending/use-sends';
import { useLogFacets } from '@multipush/client/sending/use-log-facets';
import { useSendingWords } from '@multipush/client/sending/words';
import { useMayChange } from '@multipush/client/teams/acting';
import { space } from '@multipush/client/theme';
import ListFilter from 'lucide-react-native/icons/list-filter';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Chip } from '../../../ui/Chip.tsx';
import { Fieldset } from '../../../ui/Fieldset.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';

interface Props {
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
  hasSends: boolean;
}

export function LogHeader({ filter, onChange, hasSends }: Props) {
  const t = useSendingWords();
  const common = useCommonWords();
  const facets = useLogFacets(filter);
  const mayChange = useMayChange();
  const [isOpen, setOpen] = useState(false);
  const chosen = facets.flatMap(
    ({ name, options }) => options.find(({ value }) => value === filter[name])?.label ?? [],
  );

  return (
    <Stack style={{ marginTop: -space.sm }}>
      <Stack row style={{ paddingStart: space.xs }}>
        <Text role="heading" aria-level={2} variant="secondary" color="muted" strong style={{ flex: 1 }}>
          {t('recent')}
        </Text>
        <IconButton icon={ListFilter} label={t('filter')} onPress={() => setOpen(true)} />
      </Stack>
      {Object.values(filter).some(Boolean) && (
        <Stack gap="sm" style={{ paddingBottom: space.md }}>
          <Banner
            tone="neutral"
            icon={ListFilter}
            text={chosen.join(' · ')}
            action={{ label: t('showAll'), onPress: () => onChange({}) }}
          />
          {mayChange && filter.status === 'failed' && hasSends && <RetryAll filter={filter} />}
        </Stack>
      )}
      {isOpen && (
        <Sheet padded title={t('filter')} onClose={() => setOpen(false)}>
          {facets.map(({ name, label, options }) => (
            <Fieldset key={name} label={label}>
              <Stack row wrap gap="sm">
                {options.map(({ value, ...option }) => (
                  <Chip
                    key={value}
                    {...option}
                    selected={value === filter[name]}
                    onPress={() => onChange({ ...filter, [name]: value === filter[name] ? undefined : value })}
                  />
                ))}
              </Stack>
            </Fieldset>
          ))}
          <Button label={common('done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </Stack>
  );
}

function RetryAll({ filter }: { filter: LogFilter }) {
  const { label, isBusy, retryAll } = useRetryAllFailed(filter);
  return <Button variant="secondary" icon={RotateCw} label={label} busy={isBusy} onPress={retryAll} />;
}
