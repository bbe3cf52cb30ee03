import { useAlertingWords } from '@multipush/client/alerting/words';
import Layers from 'lucide-react-native/icons/layers';
import { Badge } from '../../../ui/Badge.tsx';
import { Stack } from '../../../ui/Stack.tsx';

/** How many sends an inbox row stands for. Draws nothing for a single one. */
export function CountBadge({ count }: { count: number }) {
  const t = useAlertingWords();
  if (count < 2) return null;
  return (
    <Stack role="img" aria-label={t('occurrenceCount', { count })}>
      <Badge icon={Layers} label={`×${count}`} />
    </Stack>
  );
}
