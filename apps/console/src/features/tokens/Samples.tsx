import { Tabs, Text } from '@mantine/core';
import { useTokenWords } from '@multipush/client/sending/token-words';
import type { ShownSample } from '@multipush/client/sending/use-docs';
import { useLocalized } from '@multipush/client/i18n/words';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';

export function Samples({ samples }: { samples: ShownSample[] }) {
  const t = useTokenWords();
  const localized = useLocalized();
  return (
    <Tabs variant="pills" defaultValue={samples[0]?.id} keepMounted={false}>
      <Tabs.List mb="md">
        {samples.map(({ id, label }) => (
          <Tabs.Tab key={id} value={id}>
            {localized(label)}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      {samples.map(({ id, code, toCopy, hint }) => (
        <Tabs.Panel key={id} value={id}>
          <CodeBlock code={code}>
            <CopyButton label={t(toCopy === code ? 'copySample' : 'copyWithToken')} text={toCopy} />
          </CodeBlock>
          <Text size="sm" c="dimmed" mt="sm">
            {hint ? localized(hint) : t('samplesHint')}
          </Text>
        </Tabs.Panel>
      ))}
    </Tabs>
  );
}
