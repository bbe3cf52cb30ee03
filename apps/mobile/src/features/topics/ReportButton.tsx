import { space } from '@multipush/client/theme';
import { useReportWords } from '@multipush/client/topics/report-words';
import type { NewReport } from '@multipush/contract/review';
import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconButton } from '../../ui/IconButton.tsx';

interface Props extends Pick<NewReport, 'topicId' | 'messageId'> {
  isReported: boolean;
}

export function ReportButton({ isReported, ...subject }: Props) {
  const t = useReportWords();
  const navigation = useAppNavigation();
  if (!isReported)
    return <IconButton icon={Flag} label={t('report')} onPress={() => navigation.navigate('Report', subject)} />;
  return (
    <View style={{ marginEnd: space.md }}>
      <Badge icon={Flag} label={t('alreadyReported')} />
    </View>
  );
}
