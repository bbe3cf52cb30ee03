import { getPingKey, regeneratePingKey } from '@multipush/contract/heartbeats';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useDestructive } from '../forms/actions.ts';
import { creatingCommand } from './commands.ts';
import { useHeartbeatWords } from './heartbeat-words.ts';

/** The query's data is a command that makes a heartbeat by calling it. */
export function usePingKey() {
  const t = useHeartbeatWords();
  const command = useRouteQuery('tokens', getPingKey, {}, { select: ({ url }) => creatingCommand(url), gcTime: 0 });
  const { mutateAsync, isPending } = useRouteMutation(regeneratePingKey, { refreshes: ['tokens'] });
  const regenerate = useDestructive({
    title: t('regenerateKeyTitle'),
    message: t('regenerateKeyHint'),
    confirmLabel: t('regenerate'),
    doneText: t('regeneratedKey'),
    act: () => mutateAsync(),
  });
  return { command, regenerate, isPending };
}
