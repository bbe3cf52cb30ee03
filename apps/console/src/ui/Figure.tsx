import { Paper, Text } from '@mantine/core';

interface Props {
  label: string;
  value: string;
  unit: string;
  isAlarming?: boolean;
}

export function Figure({ label, value, unit, isAlarming }: Props) {
  return (
    <Paper withBorder p={{ base: 'md', sm: 'lg' }} role="group" aria-label={label}>
      <Text size="sm" c="dimmed">
        {label}
      </Text>
      <Text size="xl" fz={{ base: 'lg', md: 'xl' }} fw={700} c={isAlarming ? 'danger' : undefined} mt="xs">
        {value}
      </Text>
      <Text size="xs" c="dimmed">
        {unit}
      </Text>
    </Paper>
  );
}
