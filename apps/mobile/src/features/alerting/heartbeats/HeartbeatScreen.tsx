import { useHeartbeatWords } from '@multipush/client/alerting/heartbeat-words';
import { useDeleteHeartbeat, useHeartbeats } from '@multipush/client/alerting/use-heartbeats';
import { useCommonWords } from '@multipush/client/i18n/common';
import { IfMayChange, useMayChange } from '@multipush/client/teams/acting';
import type { Heartbeat } from '@multipush/contract/heartbeats';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { MoveRow } from '../../teams/MoveRow.tsx';
import { Commands } from './Commands.tsx';
import { History } from './History.tsx';
import { StatusCard } from './StatusCard.tsx';

export function HeartbeatScreen({ route, navigation }: ScreenProps<'Heartbeat'>) {
  const t = useHeartbeatWords();
  const query = useHeartbeats();
  const heartbeat = query.data?.find(({ id }) => id === route.params.heartbeatId);
  const edit = useMayChange() && heartbeat && (
    <IconButton
      icon={Pencil}
      label={t('editHeartbeat')}
      onPress={() => navigation.navigate('HeartbeatEditor', { heartbeat })}
    />
  );
  return (
    <Screen title={t('heartbeat')} actions={edit} onRefresh={query.refetch}>
      <QueryState query={query}>
        {() =>
          heartbeat ? (
            <>
              <StatusCard heartbeat={heartbeat} />
              <History heartbeatId={heartbeat.id} />
              <IfMayChange>
                <Commands heartbeat={heartbeat} />
                <MoveRow kind="heartbeat" source={heartbeat} />
                <DeleteButton heartbeat={heartbeat} onDeleted={() => navigation.goBack()} />
              </IfMayChange>
            </>
          ) : (
            <EmptyState icon={HeartOff} tone="neutral" title={t('gone')} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function DeleteButton({ heartbeat, onDeleted }: { heartbeat: Heartbeat; onDeleted: () => void }) {
  const label = useCommonWords()('delete');
  const { remove, isPending } = useDeleteHeartbeat(heartbeat, onDeleted);
  return <Button variant="danger" label={label} busy={isPending} onPress={remove} />;
}
