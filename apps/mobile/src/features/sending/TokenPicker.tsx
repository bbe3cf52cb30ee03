import { useTokenWords } from '@multipush/client/sending/token-words';
import { maskedToken } from '@multipush/client/sending/use-tokens';
import type { SendToken } from '@multipush/contract/tokens';
import { SelectRow } from '../../ui/SelectRow.tsx';

interface Props {
  tokens: SendToken[];
  value: string;
  onChange: (tokenId: string) => void;
}

export function TokenPicker({ tokens, ...choice }: Props) {
  const t = useTokenWords();
  const options = tokens.map((token) => ({ value: token.id, label: token.name, hint: maskedToken(token) }));
  return <SelectRow title={t('token')} options={options} {...choice} />;
}
