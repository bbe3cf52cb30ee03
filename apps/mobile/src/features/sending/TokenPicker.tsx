import { maskedToken } from '@multipush/client/sending/use-tokens';
import { useSendingWords } from '@multipush/client/sending/words';
import type { SendToken } from '@multipush/contract/tokens';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Group } from '../../ui/Group.tsx';
import { SelectRow } from '../../ui/SelectRow.tsx';

interface Props {
  tokens: SendToken[];
  value: string;
  onChange: (tokenId: string) => void;
}

/** Draws nothing while there is no choice to make. */
export function TokenPicker({ tokens, ...choice }: Props) {
  const t = useSendingWords();
  if (tokens.every(({ id }) => id === choice.value)) return null;
  const options = tokens.map((token) => ({ value: token.id, label: token.name, hint: maskedToken(token) }));
  return (
    <Group>
      <SelectRow icon={KeyRound} title={t('token')} options={options} {...choice} />
    </Group>
  );
}
