import { Button, Group } from '@mantine/core';
import { useHeartbeatWords } from '@multipush/client/alerting/heartbeat-words';
import { useHeartbeats, useHeartbeatStatus } from '@multipush/client/alerting/use-heartbeats';
import { useMayChange } from '@multipush/client/teams/acting';
import type { Heartbeat } from '@multipush/contract/heartbeats';
import { HeartOff, HeartPulse, Plus, Terminal } from 'lucide-react';
import { useState } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Page } from '../../ui/Page.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Detail, Split } from '../../ui/Split.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { useCurrent } from '../../ui/useCurrent.ts';
import { HeartbeatDialog } from './HeartbeatDialog.tsx';
import { HeartbeatPane } from './HeartbeatPane.tsx';
import { PingKeyDialog } from './PingKeyDialog.tsx';
import { stateIcons } from './stateIcons.ts';

export function HeartbeatsPage() {
  const t = useHeartbeatWords();
  const query = useHeartbeats();
  const { current, isGone } = useCurrent(query.data);
  const [editing, edit] = useState<{ heartbeat?: Heartbeat }>();
  const [showsKey, setShowsKey] = useState(false);
  const mayChange = useMayChange();
  const add = mayChange && (
    <Button variant="light" px="md" leftSection={<Plus size={16} />} onClick={() => edit({})}>
      {t('newHeartbeat')}
    </Button>
  );
  const fromScript = mayChange && (
    <Button variant="subtle" px="md" leftSection={<Terminal size={16} />} onClick={() => setShowsKey(true)}>
      {t('fromScript')}
    </Button>
  );
  const list = (
    <QueryState query={query}>
      {(heartbeats) =>
        heartbeats.map((heartbeat) => (
          <HeartbeatRow key={heartbeat.id} heartbeat={heartbeat} isCurrent={heartbeat === current} />
        ))
      }
    </QueryState>
  );
  return (
    <>
      {query.data?.length === 0 ? (
        <Page title={t('title')}>
          <EmptyState
            icon={HeartPulse}
            tone="accent"
            title={t('empty')}
            hint={t('emptyHint')}
            action={
              <Group justify="center">
                {add}
                {fromScript}
              </Group>
            }
          />
        </Page>
      ) : (
        <Split title={t('title')} actions={add} list={list} footer={<Group p="sm">{fromScript}</Group>}>
          {current && (
            <HeartbeatPane key={current.id} heartbeat={current} onEdit={() => edit({ heartbeat: current })} />
          )}
          {isGone && (
            <Detail>
              <EmptyState icon={HeartOff} title={t('gone')} />
            </Detail>
          )}
        </Split>
      )}
      {editing && <HeartbeatDialog {...editing} onClose={() => edit(undefined)} />}
      {showsKey && <PingKeyDialog onClose={() => setShowsKey(false)} />}
    </>
  );
}

function HeartbeatRow({ heartbeat, isCurrent }: { heartbeat: Heartbeat; isCurrent: boolean }) {
  const { state, tone, label, lastCall, nextCall } = useHeartbeatStatus(heartbeat);
  return (
    <Row
      to={`/heartbeats/${heartbeat.id}`}
      isCurrent={isCurrent}
      leading={<IconTile icon={stateIcons[state]} tone={tone} />}
      title={heartbeat.name}
      subtitle={
        <>
          <div>{lastCall}</div>
          {nextCall}
        </>
      }
      trailing={<ToneBadge tone={tone}>{label}</ToneBadge>}
    />
  );
}
