import { Input, Paper, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { toast } from '@multipush/client/forms/toast';
import { useReportWords } from '@multipush/client/topics/report-words';
import { useReportForm } from '@multipush/client/topics/use-report-form';
import { type NewReport, ReportReason } from '@multipush/contract/review';
import { Flag } from 'lucide-react';
import { Banner } from '../../ui/Banner.tsx';
import { Dialog } from '../../ui/Dialog.tsx';
import { TextAreaField } from '../../ui/fields.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Row } from '../../ui/Row.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { useDiscardGuard } from '../../ui/useDiscardGuard.ts';

type Subject = Pick<NewReport, 'topicId' | 'messageId'>;

export function ReportButton(subject: Subject) {
  const t = useReportWords();
  const [isOpen, dialog] = useDisclosure();
  return (
    <>
      <IconButton icon={Flag} label={t('report')} onClick={dialog.open} />
      {isOpen && <ReportDialog {...subject} onClose={dialog.close} />}
    </>
  );
}

export const ReportedBadge = () => <ToneBadge icon={Flag}>{useReportWords()('alreadyReported')}</ToneBadge>;

export function ReportDialog({ onClose, ...subject }: Subject & { onClose: () => void }) {
  const t = useReportWords();
  const { form, report } = useReportForm(subject);
  const { errors, isSubmitting } = form.formState;
  const mayLeave = useDiscardGuard(form.formState);

  function onReported() {
    toast(t('reported'));
    onClose();
  }

  return (
    <Dialog
      title={t(subject.messageId ? 'reportMessage' : 'reportTopic')}
      size={440}
      onClose={async () => (await mayLeave()) && onClose()}
    >
      <Stack>
        <Text size="sm" c="dimmed">
          {t(subject.messageId ? 'messagePrivacy' : 'topicPrivacy')}
        </Text>
        <TextAreaField control={form.control} name="note" label={t('note')} description={t('noteHint')} rows={2} />
        <Input.Wrapper label={t('chooseReason')} labelElement="div">
          <Paper
            withBorder
            role="group"
            aria-label={t('chooseReason')}
            aria-busy={isSubmitting}
            style={{ overflow: 'hidden' }}
          >
            {ReportReason.options.map((reason) => (
              <Row
                key={reason}
                title={t(reason)}
                subtitle={t(`${reason}Hint`)}
                onClick={() => !isSubmitting && report(reason, onReported)}
              />
            ))}
          </Paper>
        </Input.Wrapper>
        <Banner tone="danger" text={errors.root?.message} />
      </Stack>
    </Dialog>
  );
}
