import Check from 'lucide-react-native/icons/check';
import { Icon } from './Icon.tsx';
import { Row, type RowProps } from './Row.tsx';

interface Props extends RowProps {
  selected: boolean;
}

export function ChoiceRow({ selected, ...row }: Props) {
  return (
    <Row
      {...row}
      role="radio"
      aria-checked={selected}
      chevron={false}
      trailing={selected && <Icon icon={Check} color="accent" />}
    />
  );
}
