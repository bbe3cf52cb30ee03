import { useLocalized } from '@multipush/client/i18n/words';
import { useTokenWords } from '@multipush/client/sending/token-words';
import { type ShownSample, useDocs } from '@multipush/client/sending/use-docs';
import { space } from '@multipush/client/theme';
import { useToolWords } from '@multipush/client/tools/words';
import type { SendToken } from '@multipush/contract/tokens';
import BookOpen from 'lucide-react-native/icons/book-open';
import Braces from 'lucide-react-native/icons/braces';
import Copy from 'lucide-react-native/icons/copy';
import Plug from 'lucide-react-native/icons/plug';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { Chip } from '../../../ui/Chip.tsx';
import { ChipRow } from '../../../ui/ChipRow.tsx';
import { CodeBlock } from '../../../ui/CodeBlock.tsx';
import { Group } from '../../../ui/Group.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useCopy } from '../../../ui/useCopy.ts';
import { useOpenLink } from '../../browser/useOpenLink.ts';

const GROUPS = ['script', 'assistant'] as const;

export function Docs({ token }: { token: SendToken }) {
  const t = useTokenWords();
  const toolWords = useToolWords();
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const copy = useCopy();
  const { samples, referenceUrl, openApiUrl } = useDocs(token);
  return (
    <>
      <Group>
        <Row
          icon={Plug}
          title={toolWords('title')}
          subtitle={toolWords('examples')}
          onPress={() => navigation.navigate('ConnectTool', { tokenId: token.id })}
        />
      </Group>
      {GROUPS.map((name) => (
        <Samples key={name} title={t(name)} samples={samples.filter(({ group }) => group === name)} />
      ))}
      <Group title={t('api')}>
        <Row icon={BookOpen} title={t('reference')} subtitle={referenceUrl} onPress={() => openLink(referenceUrl)} />
        <Row
          icon={Braces}
          title={t('openApi')}
          subtitle={openApiUrl}
          chevron={false}
          trailing={<Icon icon={Copy} color="accent" size={16} />}
          onPress={() => copy(openApiUrl)}
        />
      </Group>
    </>
  );
}

function Samples({ title, samples }: { title: string; samples: ShownSample[] }) {
  const t = useTokenWords();
  const localized = useLocalized();
  const copy = useCopy();
  const [chosenId, choose] = useState<string>();
  const sample = samples.find(({ id }) => id === chosenId) ?? samples[0];
  if (!sample) return null;
  const { hint, code, toCopy } = sample;

  return (
    <Group padded title={title}>
      <ChipRow label={title} style={styles.toEdges}>
        {samples.map(({ id, label }) => (
          <Chip key={id} role="radio" label={localized(label)} selected={id === sample.id} onPress={() => choose(id)} />
        ))}
      </ChipRow>
      {hint && (
        <Text variant="secondary" color="muted">
          {localized(hint)}
        </Text>
      )}
      <CodeBlock key={sample.id}>{code}</CodeBlock>
      <Button
        variant="secondary"
        icon={Copy}
        label={t(toCopy === code ? 'copySample' : 'copyWithToken')}
        disabled={!toCopy}
        onPress={() => toCopy && copy(toCopy)}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space.lg },
});
