import { Button, Group } from '@mantine/core';
import { useUser } from '@multipush/client/account/user';
import { IfMayChange } from '@multipush/client/teams/acting';
import { useRotaWords } from '@multipush/client/teams/rota-words';
import { useOnCall, useOverride, useReplaceFeed } from '@multipush/client/teams/use-rota';
import type { Override } from '@multipush/contract/rota';
import type { Team } from '@multipush/contract/teams';
import { ArrowLeftRight, BellRing, RefreshCw, Trash, Users } from 'lucide-react';
import { useState } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { Calendar } from './Calendar.tsx';
import { OverrideDialog, RotaDialog } from './RotaDialogs.tsx';

export function OnCall({ team }: { team: Team }) {
  const t = useRotaWords();
  const { rota, overrides, onCall } = team;
  const { title, detail, warning } = useOnCall(team, useUser().id);
  const [dialog, setDialog] = useState<'rota' | 'override'>();
  const close = () => setDialog(undefined);

  const actions = (
    <IfMayChange>
      <Group gap={6}>
        <Button size="xs" variant="default" onClick={() => setDialog('override')}>
          {t('addOverride')}
        </Button>
        <Button size="xs" variant={rota ? 'default' : 'filled'} onClick={() => setDialog('rota')}>
          {t(rota ? 'editRota' : 'setUpRota')}
        </Button>
      </Group>
    </IfMayChange>
  );
  return (
    <>
      <Banner text={warning} />
      <Section flush title={t('onCall')} actions={actions} hint={rota ? t('calendarHint') : undefined}>
        <Row leading={<IconTile icon={onCall ? BellRing : Users} />} title={<b>{title}</b>} subtitle={detail} />
        {rota && <Calendar team={team} />}
      </Section>
      {overrides.length > 0 && (
        <Section flush title={t('overrides')}>
          {overrides.map((override) => (
            <OverrideRow key={override.id} team={team} override={override} />
          ))}
        </Section>
      )}
      {dialog === 'rota' && <RotaDialog team={team} onClose={close} />}
      {dialog === 'override' && <OverrideDialog team={team} onClose={close} />}
    </>
  );
}

function OverrideRow({ team, override }: { team: Team; override: Override }) {
  const { name, span, removeLabel, remove } = useOverride(team, override);
  return (
    <Row
      leading={<IconTile icon={ArrowLeftRight} />}
      title={name}
      subtitle={span}
      trailing={team.role === 'admin' && <IconButton icon={Trash} label={removeLabel} onClick={remove} />}
    />
  );
}

export function Feed({ team }: { team: Team }) {
  const t = useRotaWords();
  return (
    <Section title={t('feed')} hint={t('feedHint')}>
      <CodeBlock code={team.feedUrl}>
        <IconButton icon={RefreshCw} label={t('replaceFeed')} onClick={useReplaceFeed(team)} />
        <CopyButton label={t('copyFeed')} text={team.feedUrl} />
      </CodeBlock>
    </Section>
  );
}
