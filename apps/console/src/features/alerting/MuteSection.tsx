import { Button, Menu, Text } from '@mantine/core';
import { type MuteSource, useMute } from '@multipush/client/alerting/use-mutes';
import { useAlertingWords } from '@multipush/client/alerting/words';
import { BellOff, ChevronDown, KeyRound, type LucideIcon, Rss } from 'lucide-react';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { useOutcome } from '../../ui/toast.tsx';

const icons = { tokens: KeyRound, topics: Rss };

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

function SourceRow({ source: { id, name }, icon }: { source: MuteSource; icon: LucideIcon }) {
  const t = useAlertingWords();
  const tell = useOutcome();
  const { isMuted, status, spans, unmute } = useMute(id);
  const controls = (
    <>
      {isMuted && (
        <Button variant="light" onClick={() => tell(unmute())}>
          {t('unmute')}
        </Button>
      )}
      <Menu position="bottom-end" shadow="xl" withInitialFocusPlaceholder={false} transitionProps={{ duration: 0 }}>
        <Menu.Target>
          <Button
            variant="default"
            aria-label={t(isMuted ? 'changeMute' : 'muteSource', { name })}
            rightSection={<ChevronDown size={14} />}
          >
            {t(isMuted ? 'change' : 'mute')}
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          {spans.map(({ label, mute }) => (
            <Menu.Item key={label} onClick={() => tell(mute())}>
              {label}
            </Menu.Item>
          ))}
        </Menu.Dropdown>
      </Menu>
    </>
  );
  return (
    <Row
      leading={isMuted ? <IconTile icon={BellOff} tone="warning" /> : <IconTile icon={icon} />}
      title={name}
      subtitle={status}
      trailing={controls}
    />
  );
}
