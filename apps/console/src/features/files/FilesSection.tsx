import { Anchor, Button, Menu, Progress, Stack, Text } from '@mantine/core';
import { useOldFiles, useRoom, useStoredFile } from '@multipush/client/files/use-room';
import { useFileWords } from '@multipush/client/files/words';
import { kindOf } from '@multipush/contract/attachments';
import type { StoredFile } from '@multipush/contract/files';
import { ChevronDown, Trash } from 'lucide-react';
import { Link } from 'react-router';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row, RowHeading } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { fileIcons } from './icons.ts';

export function FilesSection() {
  const t = useFileWords();
  const room = useRoom();
  const hasFiles = Boolean(room.data?.items.length);
  return (
    <Section
      flush
      title={t('files')}
      hint={t(hasFiles ? 'largestHint' : 'noneHint')}
      actions={hasFiles && <DeleteOld />}
    >
      <QueryState query={room}>
        {({ items, summary, percent, warning }) => (
          <>
            <Stack gap="sm" p="lg">
              <Text fw={600}>{summary}</Text>
              <Progress value={percent} color={warning && 'warning'} bg="var(--subtle)" aria-label={summary} />
              {warning && (
                <Text size="sm" c="warning">
                  {warning}
                </Text>
              )}
            </Stack>
            {hasFiles && <RowHeading>{t('largest')}</RowHeading>}
            {items.map((file) => (
              <FileRow key={file.id} file={file} />
            ))}
          </>
        )}
      </QueryState>
    </Section>
  );
}

function DeleteOld() {
  const t = useFileWords();
  const { ages, isRemoving } = useOldFiles();
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button variant="default" size="xs" loading={isRemoving} rightSection={<ChevronDown size={14} />}>
          {t('deleteOld')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {ages.map(({ label, remove }) => (
          <Menu.Item key={label} onClick={remove}>
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

function FileRow({ file }: { file: StoredFile }) {
  const { name, type, title, messageId } = file;
  const t = useFileWords();
  const { detail, remove, isRemoving } = useStoredFile(file);
  const message = (
    <Anchor component={Link} to={`/inbox/${messageId}`} inherit underline="always" lineClamp={1} w="fit-content">
      {title}
    </Anchor>
  );
  return (
    <Row
      leading={<IconTile icon={fileIcons[kindOf(type)]} />}
      title={name}
      subtitle={
        <>
          <span style={{ wordBreak: 'keep-all' }}>{detail}</span>
          {message}
        </>
      }
      trailing={<IconButton icon={Trash} label={t('deleteFile', { name })} loading={isRemoving} onClick={remove} />}
    />
  );
}
