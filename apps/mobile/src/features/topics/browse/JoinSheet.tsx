import { toast } from '@multipush/client/forms/toast';
import { useJoinForm } from '@multipush/client/topics/use-topic-form';
import { useTopicWords } from '@multipush/client/topics/words';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Submit } from '../../../ui/FormSheet.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { FormField } from '../../../ui/TextField.tsx';

export function JoinSheet({ onClose }: { onClose: () => void }) {
  const t = useTopicWords();
  const navigation = useAppNavigation();
  const { form, join } = useJoinForm(({ id, name }) => {
    onClose();
    toast(t('joined', { name }));
    navigation.navigate('TopicDetail', { topicId: id });
  });
  return (
    <Sheet padded title={t('joinWithCode')} onClose={onClose}>
      <FormField
        control={form.control}
        name="inviteCode"
        label={t('inviteCode')}
        hint={t('inviteCodeHint')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        mono
        autoFocus
        autoCapitalize="characters"
        enterKeyHint="go"
        onSubmitEditing={() => join()}
      />
      <Submit form={form} submitLabel={t('join')} onSubmit={join} />
    </Sheet>
  );
}
