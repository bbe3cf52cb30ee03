import { useInboxWords } from '@multipush/client/inbox/words';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { ChoiceRow } from '../../ui/ChoiceRow.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Sheet } from '../../ui/Sheet.tsx';

interface Props {
  tokens: { id: string; name: string }[];
  chosenId?: string;
  onChoose: (id?: string) => void;
}

export function TokenFilter({ tokens, chosenId, onChoose }: Props) {
  const t = useInboxWords();
  const [isOpen, setOpen] = useState(false);

  function choose(id?: string) {
    setOpen(false);
    onChoose(id);
  }

  return (
    <>
      <IconButton icon={ListFilter} label={t('filterByToken')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('filterByToken')} onClose={() => setOpen(false)}>
          <ChoiceRow icon={Inbox} title={t('anyToken')} selected={!chosenId} onPress={() => choose()} />
          {tokens.map(({ id, name }) => (
            <ChoiceRow key={id} icon={KeyRound} title={name} selected={id === chosenId} onPress={() => choose(id)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
