import { useInboxWords } from '@multipush/client/inbox/words';
import { useTokens } from '@multipush/client/sending/use-tokens';
import type { SendToken } from '@multipush/contract/tokens';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { ChoiceRow } from '../../ui/ChoiceRow.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Sheet } from '../../ui/Sheet.tsx';

export function TokenFilter({ chosen, onChoose }: { chosen?: SendToken; onChoose: (token?: SendToken) => void }) {
  const t = useInboxWords();
  const tokens = useTokens();
  const [isOpen, setOpen] = useState(false);

  function choose(token?: SendToken) {
    setOpen(false);
    onChoose(token);
  }

  return (
    <>
      <IconButton icon={ListFilter} label={t('filterByToken')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('filterByToken')} onClose={() => setOpen(false)}>
          <ChoiceRow icon={Inbox} title={t('anyToken')} selected={!chosen} onPress={() => choose()} />
          <QueryState flush query={tokens}>
            {(items) =>
              items.map((token) => (
                <ChoiceRow
                  key={token.id}
                  icon={KeyRound}
                  title={token.name}
                  selected={token.id === chosen?.id}
                  onPress={() => choose(token)}
                />
              ))
            }
          </QueryState>
        </Sheet>
      )}
    </>
  );
}
