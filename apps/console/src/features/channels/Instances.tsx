import { Button, Group, Text } from '@mantine/core';
import { useDeleteInstance, useInstances, usePausedText } from '@multipush/client/channels/use-instances';
import { useChannelWords } from '@multipush/client/channels/words';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useMayChange } from '@multipush/client/teams/acting';
import type { ChannelInfo } from '@multipush/contract/channels';
import type { Instance } from '@multipush/contract/instances';
import { Pencil, Plus, Trash } from 'lucide-react';
import { useState } from 'react';
import { channelIcon } from '../../ui/channelIcon.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { InstanceDialog } from './InstanceDialog.tsx';

export function Instances({ channel }: { channel: ChannelInfo }) {
  const t = useChannelWords();
  const common = useCommonWords();
  const pausedText = usePausedText();
  const query = useInstances(channel.type);
  const mayChange = useMayChange();
  const [editing, edit] = useState<{ instance?: Instance }>();

  const row = (instance: Instance) => (
    <Row
      key={instance.id}
      title={
        <Group gap="2px 8px">
          {instance.name}
          {instance.isDefault && <ToneBadge tone="accent">{t('default')}</ToneBadge>}
        </Group>
      }
      subtitle={
        <Text inherit ff="monospace">
          {channel.type}:{instance.code}
        </Text>
      }
      trailing={
        mayChange && (
          <>
            <IconButton icon={Pencil} label={`${common('edit')} ${instance.name}`} onClick={() => edit({ instance })} />
            <DeleteButton instance={instance} />
          </>
        )
      }
    >
      {instance.problem && (
        <Text size="sm" c="danger">
          {pausedText(instance)}
        </Text>
      )}
    </Row>
  );

  return (
    <Section
      flush
      title={t('instanceList')}
      hint={t('instancesHint')}
      actions={
        mayChange && (
          <Button leftSection={<Plus size={16} />} onClick={() => edit({})}>
            {t('addInstance')}
          </Button>
        )
      }
    >
      <QueryState query={query} empty={{ icon: channelIcon(channel.icon), title: t('noInstances') }}>
        {(instances) => instances.map(row)}
      </QueryState>
      {editing && <InstanceDialog channel={channel} {...editing} onClose={() => edit(undefined)} />}
    </Section>
  );
}

function DeleteButton({ instance }: { instance: Instance }) {
  const common = useCommonWords();
  const { remove } = useDeleteInstance(instance);
  return <IconButton icon={Trash} label={`${common('delete')} ${instance.name}`} onClick={remove} />;
}
