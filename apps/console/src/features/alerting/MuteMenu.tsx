import { ActionIcon, Menu } from '@mantine/core';
import { type MuteSource, useMute } from '@multipush/client/alerting/use-mutes';
import { useAlertingWords } from '@multipush/client/alerting/words';
import { useOutcome } from '@multipush/client/forms/actions';
import { Bell, BellOff } from 'lucide-react';

/** Its bell is struck through while the token or topic is muted. */
export function MuteMenu({ source: { id, name } }: { source: MuteSource }) {
  const t = useAlertingWords();
  const tell = useOutcome();
  const { isMuted, status, spans, unmute } = useMute(id);
  const label = t(isMuted ? 'changeMute' : 'muteSource', { name });
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <ActionIcon variant="subtle" color={isMuted ? 'warning' : 'neutral'} size={36} aria-label={label} title={label}>
          {isMuted ? <BellOff size={18} /> : <Bell size={18} />}
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {isMuted && (
          <>
            <Menu.Label>{status}</Menu.Label>
            <Menu.Item onClick={() => tell(unmute())}>{t('unmute')}</Menu.Item>
            <Menu.Divider />
          </>
        )}
        <Menu.Label>{t('mute')}</Menu.Label>
        {spans.map(({ label, mute }) => (
          <Menu.Item key={label} onClick={() => tell(mute())}>
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
