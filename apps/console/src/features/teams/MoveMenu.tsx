import { ActionIcon, Menu } from '@mantine/core';
import { type Movable, useMoves } from '@multipush/client/teams/use-move';
import { useTeamWords } from '@multipush/client/teams/words';
import { Users } from 'lucide-react';

/** Draws nothing but for an admin of a team, on something of their own. */
export function MoveMenu(movable: Movable) {
  const label = useTeamWords()('move');
  const moves = useMoves(movable);
  if (moves.length === 0) return null;
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <ActionIcon variant="subtle" color="neutral" size={36} aria-label={label} title={label}>
          <Users size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown maw={280}>
        <Menu.Label>{label}</Menu.Label>
        {moves.map(({ id, name, move }) => (
          <Menu.Item key={id} onClick={move}>
            {name}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
