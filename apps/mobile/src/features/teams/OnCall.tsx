import { useUser } from '@multipush/client/account/user';
import { IfMayChange } from '@multipush/client/teams/acting';
import { memberOptions } from '@multipush/client/teams/audiences';
import { useRotaWords } from '@multipush/client/teams/rota-words';
import { useOnCall, useOverride, useReplaceFeed } from '@multipush/client/teams/use-rota';
import { useOverrideForm } from '@multipush/client/teams/use-rota-forms';
import type { Override } from '@multipush/contract/rota';
import type { Team } from '@multipush/contract/teams';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ChoiceField } from '../../ui/ChoiceField.tsx';
import { FormSheet } from '../../ui/FormSheet.tsx';
import { Group } from '../../ui/Group.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Row } from '../../ui/Row.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { useCopy } from '../../ui/useCopy.ts';
import { Calendar } from './Calendar.tsx';
import { WallTimeField } from './WallTimeField.tsx';

export function OnCall({ team }: { team: Team }) {
  const t = useRotaWords();
  const navigation = useAppNavigation();
  const { rota, overrides, onCall } = team;
  const { title, detail, warning } = useOnCall(team, useUser().id);
  const [isCovering, setCovering] = useState(false);
  return (
    <>
      {warning && <Banner text={warning} />}
      <Group footer={rota ? t('calendarHint') : undefined}>
        <Row icon={onCall ? BellRing : Users} title={title} subtitle={detail} />
        {rota && <Calendar team={team} />}
      </Group>
      <IfMayChange>
        <Stack row gap="sm" align="stretch">
          <Button grow variant="secondary" label={t('addOverride')} onPress={() => setCovering(true)} />
          <Button
            grow
            variant={rota ? 'secondary' : 'primary'}
            label={t(rota ? 'editRota' : 'setUpRota')}
            onPress={() => navigation.navigate('RotaEditor', { team })}
          />
        </Stack>
      </IfMayChange>
      {overrides.length > 0 && (
        <Group title={t('overrides')}>
          {overrides.map((override) => (
            <OverrideRow key={override.id} team={team} override={override} />
          ))}
        </Group>
      )}
      {isCovering && <OverrideSheet team={team} onClose={() => setCovering(false)} />}
    </>
  );
}

function OverrideRow({ team, override }: { team: Team; override: Override }) {
  const { name, span, removeLabel, remove } = useOverride(team, override);
  const removal = team.role === 'admin' && (
    <IconButton icon={Trash} color="muted" label={removeLabel} onPress={remove} />
  );
  return <Row title={name} subtitle={span} trailing={removal} />;
}

function OverrideSheet({ team, onClose }: { team: Team; onClose: () => void }) {
  const t = useRotaWords();
  const { form, save } = useOverrideForm(team, onClose);
  const { control } = form;
  return (
    <FormSheet title={t('addOverride')} form={form} onSubmit={save} onClose={onClose}>
      <ChoiceField
        control={control}
        name="userId"
        label={t('cover')}
        hint={t('coverHint')}
        options={memberOptions(team)}
      />
      <WallTimeField control={control} name="startsAt" label={t('from')} />
      <WallTimeField control={control} name="endsAt" label={t('to')} />
    </FormSheet>
  );
}

export function Feed({ team }: { team: Team }) {
  const t = useRotaWords();
  const copy = useCopy();
  return (
    <Group title={t('feed')} footer={t('feedHint')}>
      <Row icon={CalendarDays} title={t('copyFeed')} chevron={false} onPress={() => copy(team.feedUrl)} />
      <Row icon={RefreshCw} tone="neutral" title={t('replaceFeed')} chevron={false} onPress={useReplaceFeed(team)} />
    </Group>
  );
}
