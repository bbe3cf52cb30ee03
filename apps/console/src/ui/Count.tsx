import { Badge } from '@mantine/core';

/** Of things that wait for the reader. None draws nothing. */
export const Count = ({ value = 0 }: { value?: number }) =>
  value > 0 && (
    <Badge component="span" variant="filled" radius="xl" ms="auto">
      {value > 999 ? '999+' : value}
    </Badge>
  );
