import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { ChoiceRow } from './ChoiceRow.tsx';
import { Icon } from './Icon.tsx';
import { Row, type RowProps } from './Row.tsx';
import { Sheet } from './Sheet.tsx';

interface Props<Value> extends Pick<RowProps, 'title' | 'icon'> {
  options: readonly { value: Value; label: string; hint?: string; icon?: RowProps['icon'] }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice among more options than a Segmented holds. They open in a sheet. */
export function SelectRow<Value extends string>({ options, value, onChange, ...row }: Props<Value>) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        {...row}
        value={options.find((option) => option.value === value)?.label}
        chevron={false}
        trailing={<Icon icon={ChevronsUpDown} size={16} />}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={row.title} onClose={() => setOpen(false)}>
          {options.map((option) => (
            <ChoiceRow
              key={option.value}
              icon={option.icon}
              title={option.label}
              subtitle={option.hint}
              selected={option.value === value}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
