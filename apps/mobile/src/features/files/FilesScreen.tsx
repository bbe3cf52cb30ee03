import { useOldFiles, useRoom, useStoredFile } from '@multipush/client/files/use-room';
import { useFileWords } from '@multipush/client/files/words';
import { chooseTeam, useActingTeam } from '@multipush/client/teams/acting';
import { radius, space } from '@multipush/client/theme';
import { kindOf } from '@multipush/contract/attachments';
import type { StoredFile } from '@multipush/contract/files';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Group } from '../../ui/Group.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Menu } from '../../ui/Sheet.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { makeStyles } from '../../ui/theme.ts';
import { fileIcons } from './icons.ts';

/** The row of Account that leads here. */
export function FilesRow() {
  const team = useActingTeam();
  const navigation = useAppNavigation();
  return (
    <Row
      icon={Paperclip}
      title={useFileWords()('files')}
      value={useRoom().data?.used}
      onPress={() => {
        chooseTeam(team?.id);
        navigation.navigate('Files');
      }}
    />
  );
}

export function FilesScreen() {
  const t = useFileWords();
  const styles = useStyles();
  const room = useRoom();
  return (
    <Screen title={t('files')} onRefresh={room.refetch}>
      <QueryState query={room}>
        {({ items, summary, percent, warning }) => (
          <>
            <Group padded>
              <Stack gap="sm">
                <Text variant="heading" tabular>
                  {summary}
                </Text>
                <View role="progressbar" aria-label={summary} aria-valuenow={percent} style={styles.track}>
                  <View style={[styles.bar, warning ? styles.nearlyFull : undefined, { width: `${percent}%` }]} />
                </View>
                {warning && (
                  <Text variant="secondary" color="warning">
                    {warning}
                  </Text>
                )}
              </Stack>
              {items.length > 0 && <DeleteOld />}
            </Group>
            {items.length > 0 ? (
              <Group title={t('largest')} footer={t('largestHint')}>
                {items.map((file) => (
                  <FileRow key={file.id} file={file} />
                ))}
              </Group>
            ) : (
              <EmptyState icon={Paperclip} title={t('none')} hint={t('noneHint')} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function DeleteOld() {
  const t = useFileWords();
  const { ages, isRemoving } = useOldFiles();
  const [isChoosing, setChoosing] = useState(false);
  const items = ages.map(({ label, remove }) => ({ title: label, onPress: remove }));
  return (
    <>
      <Button variant="secondary" label={t('deleteOld')} busy={isRemoving} onPress={() => setChoosing(true)} />
      {isChoosing && <Menu title={t('deleteOld')} items={items} onClose={() => setChoosing(false)} />}
    </>
  );
}

function FileRow({ file }: { file: StoredFile }) {
  const { name, type, title, messageId } = file;
  const t = useFileWords();
  const navigation = useAppNavigation();
  const { detail, remove, isRemoving } = useStoredFile(file);
  return (
    <Stack row style={{ paddingEnd: space.xs }}>
      <Stack grow style={{ marginEnd: -space.lg }}>
        <Row
          icon={fileIcons[kindOf(type)]}
          title={name}
          subtitle={detail}
          chevron={false}
          onPress={() => navigation.push('MessageDetail', { messageId })}
        >
          {title !== name && (
            <Text variant="secondary" color="muted" numberOfLines={1}>
              {title}
            </Text>
          )}
        </Row>
      </Stack>
      <IconButton icon={Trash} color="muted" label={t('deleteFile', { name })} disabled={isRemoving} onPress={remove} />
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: space.sm, borderRadius: radius.badge, backgroundColor: colors.subtle, overflow: 'hidden' },
  bar: { height: '100%', backgroundColor: colors.accent },
  nearlyFull: { backgroundColor: colors.warning },
}));
