import { useCommonWords } from '@multipush/client/i18n/common';
import type { TestSend } from '@multipush/client/sending/use-test-send';
import { useSendingWords } from '@multipush/client/sending/words';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Group } from '../../../ui/Group.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Row } from '../../../ui/Row.tsx';
import { FormField } from '../../../ui/TextField.tsx';
import { PriorityField, FallbackAndEscalationFields } from '../RoutingFields.tsx';

/** Once open it stays open, so that no choice or error is ever out of sight. */
export function MoreFields({ form }: Pick<TestSend, 'form'>) {
  const t = useSendingWords();
  const common = useCommonWords();
  const [isOpen, setOpen] = useState(false);

  if (!isOpen) {
    return (
      <Group>
        <Row
          title={common('more')}
          subtitle={t('moreHint')}
          chevron={false}
          trailing={<Icon icon={ChevronDown} size={16} />}
          onPress={() => setOpen(true)}
        />
      </Group>
    );
  }
  return (
    <Group padded>
      <PriorityField />
      <FormField control={form.control} name="key" label={t('key')} hint={t('keyHint')} mono />
      <FormField control={form.control} name="tags" label={t('tags')} hint={t('tagsHint')} verbatim />
      <FormField control={form.control} name="answers" label={t('answers')} hint={t('answersHint')} />
      <FormField control={form.control} name="delayMinutes" label={t('delay')} inputMode="decimal" />
      <FallbackAndEscalationFields />
    </Group>
  );
}
