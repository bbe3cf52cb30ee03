import { useUser } from '@multipush/client/account/user';
import { useAlertWords } from '@multipush/client/alerting/alert-words';
import { useHandOverForm } from '@multipush/client/teams/use-team-forms';
import { useTeamWords } from '@multipush/client/teams/words';
import type { Team } from '@multipush/contract/teams';
import { ChoiceField } from '../../ui/ChoiceField.tsx';
import { FormSheet } from '../../ui/FormSheet.tsx';
import { FormField } from '../../ui/TextField.tsx';

export function HandOverSheet({ team, messageId, onClose }: { team: Team; messageId: string; onClose: () => void }) {
  const t = useTeamWords();
  const title = useAlertWords()('handOver');
  const { form, options, handOver } = useHandOverForm(team, useUser().id, messageId, onClose);
  return (
    <FormSheet title={title} form={form} submitLabel={title} onSubmit={handOver} onClose={onClose}>
      <ChoiceField control={form.control} name="userId" label={t('handTo')} hint={t('handHint')} options={options} />
      <FormField control={form.control} name="note" label={t('note')} />
    </FormSheet>
  );
}
