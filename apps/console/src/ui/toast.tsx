import { Affix, Paper } from '@mantine/core';
import { useToast } from '@multipush/client/forms/toast';
import { Banner } from './Banner.tsx';

export function ToastHost() {
  const shown = useToast();
  return (
    <Affix aria-live="polite" zIndex={500} p="lg" maw={440} style={{ pointerEvents: 'none' }}>
      {shown && (
        <Paper shadow="xl" radius="md">
          <Banner {...shown} />
        </Paper>
      )}
    </Affix>
  );
}
