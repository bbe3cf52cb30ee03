import Moon from 'lucide-react-native/icons/moon';
import { usePlatform } from '../../platform/platform.ts';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { useWords } from './words.ts';

export function DoNotDisturb() {
  const t = useWords();
  const { openUrgentSettings } = usePlatform().notifications;
  if (!openUrgentSettings) return null;
  return (
    <Group footer={t('passDoNotDisturbHint')}>
      <Row icon={Moon} title={t('passDoNotDisturb')} onPress={openUrgentSettings} />
    </Group>
  );
}
