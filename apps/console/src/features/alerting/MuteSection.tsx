import { Text } from '@mantine/core';
import { type MuteSource, useMute } from '@multipush/client/alerting/use-mutes';
import { useAlertingWords } from '@multipush/client/alerting/words';
import { KeyRound, type LucideIcon, Rss, Tag } from 'lucide-react';
import { useMayChange } from '@multipush/client/teams/acting';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { MuteMenu } from './MuteMenu.tsx';

const icons = { tokens: KeyRound, topics: Rss, tags: Tag };

export function MuteSection({ kind, sources }: { kind: keyof typeof icons; sources: MuteSource[] }) {
  const t = useAlertingWords();
  if (sources.length === 0) {
    return (
      <Section title={t(kind)}>
        <Text size="sm" c="dimmed">
          {t(`${kind}Empty`)}
        </Text>
      </Section>
    );
  }
  return (
    <Section flush title={t(kind)} hint={t(`${kind}Hint`)}>
      {sources.map((source) => (
        <SourceRow key={source.id} source={source} icon={icons[kind]} />
      ))}
    </Section>
  );
}

export function SourceRow({ source, icon }: { source: MuteSource; icon: LucideIcon }) {
  const { isMuted, status } = useMute(source.id);
  return (
    <Row
      leading={<IconTile icon={icon} tone={isMuted ? 'warning' : 'accent'} />}
      title={source.name}
      subtitle={status}
      trailing={useMayChange() && <MuteMenu source={source} />}
    />
  );
}
