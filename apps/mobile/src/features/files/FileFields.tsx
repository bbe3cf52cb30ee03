import type { ChosenFiles } from '@multipush/client/files/use-chosen-files';
import { useFileWords } from '@multipush/client/files/words';
import { useOutcome } from '@multipush/client/forms/actions';
import { space } from '@multipush/client/theme';
import { getDocumentAsync } from 'expo-document-picker';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { Button } from '../../ui/Button.tsx';
import { Fieldset } from '../../ui/Fieldset.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';

export function FileFields({ files }: { files: ChosenFiles }) {
  const t = useFileWords();
  const tell = useOutcome();

  async function choose() {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    files.add(
      (assets ?? []).map(({ name, size, file, uri, mimeType }) => ({
        name,
        size,
        part: file ?? { uri, name, type: mimeType ?? 'application/octet-stream' },
      })),
    );
  }

  return (
    <Fieldset label={t('files')}>
      {files.rows.map(({ id, name, label, remove }) => (
        <Stack key={id} row gap="sm" style={{ marginEnd: -space.sm }}>
          <Text style={{ flex: 1 }}>{label}</Text>
          <IconButton icon={X} color="muted" label={t('detach', { name })} onPress={remove} />
        </Stack>
      ))}
      <Button variant="secondary" icon={Paperclip} label={t('attach')} onPress={() => tell(choose())} />
    </Fieldset>
  );
}
