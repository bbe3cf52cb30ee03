import { toast } from '@multipush/client/forms/toast';
import { useReportWords } from '@multipush/client/topics/report-words';
import { useReportForm } from '@multipush/client/topics/use-report-form';
import { ReportReason } from '@multipush/contract/review';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Scale from 'lucide-react-native/icons/scale';
import type { ScreenProps } from '../../navigation/routes.ts';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { FormField } from '../../ui/TextField.tsx';
import { useDiscardGuard } from '../../ui/useDiscardGuard.ts';

const reasonIcons = { spam: MailWarning, illegal: Scale, abuse: MessageSquareWarning, other: CircleEllipsis };

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>) {
  const t = useReportWords();
  const { form, report } = useReportForm(params);
  const { isDirty, isSubmitting, errors } = form.formState;
  const leave = useDiscardGuard(isDirty);

  function finish() {
    toast(t('reported'));
    leave();
  }

  return (
    <Screen title={t(params.messageId ? 'reportMessage' : 'reportTopic')}>
      <Group padded>
        <FormField
          control={form.control}
          name="note"
          label={t('note')}
          hint={t('noteHint')}
          multiline
          style={{ minHeight: 64 }}
        />
      </Group>
      <ErrorText>{errors.root?.message}</ErrorText>
      <Group title={t('chooseReason')} footer={t(params.messageId ? 'messagePrivacy' : 'topicPrivacy')}>
        {ReportReason.options.map((reason) => (
          <Row
            key={reason}
            icon={reasonIcons[reason]}
            title={t(reason)}
            subtitle={t(`${reason}Hint`)}
            chevron={false}
            disabled={isSubmitting}
            onPress={() => report(reason, finish)}
          />
        ))}
      </Group>
    </Screen>
  );
}
