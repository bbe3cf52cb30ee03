import { Switch } from '@mantine/core';
import { useUser } from '@multipush/client/account/user';
import { useRouteMutation } from '@multipush/client/api/queries';
import { useOutcome } from '@multipush/client/forms/actions';
import { usePush } from '@multipush/client/push/use-push';
import { usePushWords } from '@multipush/client/push/words';
import { unregisterPush } from '@multipush/contract/devices';
import { changeSettings, useSettings } from '../../state/settings.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Section } from '../../ui/Section.tsx';
import { receiver } from './receiver.ts';
import { useWords } from './words.ts';

export function DesktopNotifications() {
  const t = useWords();
  const tell = useOutcome();
  const { id } = useUser();
  const isOn = useSettings(({ notifiedUserId }) => notifiedUserId === id);
  const unregistering = useRouteMutation(unregisterPush, { refreshes: ['devices'] });

  async function turnOn() {
    await receiver.requestPermission();
    // Until it has loaded, a message would pass unnoticed.
    await import('./Notifier.tsx');
    changeSettings({ notifiedUserId: id });
  }

  async function turnOff() {
    await unregistering.mutateAsync();
    changeSettings({ notifiedUserId: undefined });
    await receiver.unregister();
  }

  return (
    <Section title={t('desktop')}>
      <Switch
        label={t('notifyHere')}
        description={t('notifyHint')}
        checked={isOn}
        onChange={() => tell(isOn ? turnOff() : turnOn())}
      />
      {isOn && <Obstacle />}
    </Section>
  );
}

function Obstacle() {
  const t = useWords();
  const pushText = usePushWords();
  const { obstacle } = usePush(receiver);
  if (obstacle === 'no_service') return <Banner tone="accent" text={t('whileOpen')} />;
  return <Banner text={obstacle === 'undetermined' ? t('notAnswered') : obstacle && pushText(obstacle)} />;
}
