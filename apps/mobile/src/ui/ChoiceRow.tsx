import Check from 'lucide-react-native/icons/check';
import { Icon } from './Icon.tsx';
import { Row, type RowProps } from './Row.tsx';

interface Props extends RowProps {
  selected: boolean;
  /** Others may be chosen along with it. */
  multiple?: boolean;
}

export function ChoiceRow({ selected, multiple, ...row }: Props) {
  return (
    <Row
      {...row}
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      chevron={false}
      trailing={selected && <Icon icon={Check} color="accent" />}
    />
  );
}
