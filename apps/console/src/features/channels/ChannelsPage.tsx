import { groupChannels, useChannelState } from '@multipush/client/channels/channel-state';
import { useChannels } from '@multipush/client/channels/use-channels';
import { useChannelWords } from '@multipush/client/channels/words';
import { useLocalized } from '@multipush/client/i18n/words';
import { useActingTeam } from '@multipush/client/teams/acting';
import type { ChannelInfo } from '@multipush/contract/channels';
import { SearchX } from 'lucide-react';
import { useState } from 'react';
import { useParams } from 'react-router';
import { channelIcon } from '../../ui/channelIcon.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row, RowHeading } from '../../ui/Row.tsx';
import { SearchInput } from '../../ui/SearchInput.tsx';
import { Split } from '../../ui/Split.tsx';
import { ChannelBadge } from './ChannelBadge.tsx';
import { ChannelPane } from './ChannelPane.tsx';

export function ChannelsPage() {
  const t = useChannelWords();
  const query = useChannels();
  const team = useActingTeam();
  const { id } = useParams();
  const current = query.data?.find(({ type }) => type === id) ?? query.data?.[0];
  const [search, setSearch] = useState('');
  const found = { ...query, data: query.data && groupChannels(query.data, search, team) };
  const list = (
    <QueryState query={found} empty={{ icon: SearchX, title: t('noMatch'), hint: t('noMatchHint') }}>
      {(groups) =>
        groups.map(({ name, channels }) => (
          <section key={name}>
            <RowHeading>{t(name)}</RowHeading>
            {channels.map((channel) => (
              <ChannelRow key={channel.type} channel={channel} isCurrent={channel === current} />
            ))}
          </section>
        ))
      }
    </QueryState>
  );
  return (
    <Split
      title={t('title')}
      filters={<SearchInput label={t('search')} value={search} onChange={setSearch} />}
      list={list}
    >
      {current && <ChannelPane key={current.type} channel={current} />}
    </Split>
  );
}

function ChannelRow({ channel, isCurrent }: { channel: ChannelInfo; isCurrent: boolean }) {
  const localized = useLocalized();
  return (
    <Row
      to={`/channels/${channel.type}`}
      isCurrent={isCurrent}
      leading={
        <IconTile icon={channelIcon(channel.icon)} tone={channel.state === 'unavailable' ? 'neutral' : 'accent'} />
      }
      title={localized(channel.name)}
      subtitle={useChannelState(channel).summary}
      trailing={<ChannelBadge channel={channel} />}
    />
  );
}
