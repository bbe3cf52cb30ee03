import { type Movable, useMoves } from '@multipush/client/teams/use-move';
import { useTeamWords } from '@multipush/client/teams/words';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { Menu } from '../../ui/Sheet.tsx';

/** Draws nothing but for an admin of a team, on something of their own. */
export function MoveRow(movable: Movable) {
  const title = useTeamWords()('move');
  const items = useMoves(movable).map(({ name, move }) => ({ icon: Users, title: name, onPress: move }));
  const [isOpen, setOpen] = useState(false);
  if (items.length === 0) return null;
  return (
    <>
      <Group>
        <Row icon={Users} title={title} onPress={() => setOpen(true)} />
      </Group>
      {isOpen && <Menu title={title} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}
