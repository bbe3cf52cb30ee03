import { Button, FileButton, Group, Input, Text } from '@mantine/core';
import type { ChosenFiles } from '@multipush/client/files/use-chosen-files';
import { useFileWords } from '@multipush/client/files/words';
import { Paperclip, X } from 'lucide-react';
import { useRef } from 'react';
import { IconButton } from '../../ui/IconButton.tsx';

export function FileFields({ files }: { files: ChosenFiles }) {
  const t = useFileWords();
  const reset = useRef<() => void>(null);

  function add(chosen: File[]) {
    files.add(chosen.map((part) => ({ name: part.name, size: part.size, part })));
    // Otherwise a file that is removed could not be chosen again.
    reset.current?.();
  }

  return (
    <Input.Wrapper label={t('files')} labelElement="div">
      {files.rows.map(({ id, name, label, remove }) => (
        <Group key={id} wrap="nowrap" mb="xs">
          <Text size="sm" flex={1} miw={0}>
            {label}
          </Text>
          <IconButton icon={X} label={t('detach', { name })} onClick={remove} />
        </Group>
      ))}
      <Group>
        <FileButton multiple resetRef={reset} onChange={add}>
          {(props) => (
            <Button {...props} size="xs" variant="default" leftSection={<Paperclip size={14} />}>
              {t('attach')}
            </Button>
          )}
        </FileButton>
      </Group>
    </Input.Wrapper>
  );
}
