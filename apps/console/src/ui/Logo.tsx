import { Group, Text } from '@mantine/core';
import { logoSvg } from '@multipush/client/logo';

export const logoUrl = `data:image/svg+xml,${encodeURIComponent(logoSvg)}`;

export function Logo() {
  return (
    <Group component="span" gap={10}>
      <img src={logoUrl} alt="" width={28} height={28} />
      <Text span size="lg" fw={700}>
        Multipush
      </Text>
    </Group>
  );
}
