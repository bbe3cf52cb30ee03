import { Button, Paper, Stack, Text, UnstyledButton } from '@mantine/core';
import { useFileLook, useFileText } from '@multipush/client/files/use-attachments';
import type { Offer, Pictures } from '@multipush/client/files/use-pictures';
import { useFileWords } from '@multipush/client/files/words';
import type { Attachment } from '@multipush/contract/attachments';
import { Download, ExternalLink, Eye, ImageOff } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { Banner } from '../../ui/Banner.tsx';
import { Dialog } from '../../ui/Dialog.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { PictureViewer } from '../../ui/PictureViewer.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { openLink } from '../inbox/openLink.ts';
import { download } from './download.ts';
import classes from './files.module.css';
import { fileIcons } from './icons.ts';

interface Props {
  files: Attachment[];
  pictures: Pictures;
  offer: Offer;
  teamId?: string;
}

export default function Attachments({ files, pictures, offer, teamId }: Props) {
  return (
    <Stack role="group" aria-label={useFileWords()('files')} gap="sm">
      {offer && <Banner tone="accent" icon={ImageOff} {...offer} />}
      {files.map((file) => (
        <FileCard key={file.id} file={file} pictures={pictures} teamId={teamId} />
      ))}
    </Stack>
  );
}

function FileCard({ file, pictures, teamId }: { file: Attachment; pictures: Pictures; teamId?: string }) {
  const t = useFileWords();
  const { look, tone, detail, pictureUrl, onPictureError } = useFileLook(file, pictures);
  const [isViewed, setViewed] = useState(false);
  const [name, url] = [file.name, file.url ?? ''];
  const close = () => setViewed(false);

  function actionOf() {
    if (look === 'text') return { trailing: <Eye size={16} />, onClick: () => setViewed(true) };
    if (file.state === 'stored') return { trailing: <Download size={16} />, onClick: () => download(url, name) };
    if (file.state === 'linked') return { trailing: <ExternalLink size={16} />, onClick: () => openLink(url) };
    const freeRoom = (
      <Button component={Link} to={teamId ? `/teams/${teamId}#files` : '/account#files'} variant="light">
        {t('freeRoom')}
      </Button>
    );
    return { trailing: look === 'no_room' && freeRoom };
  }

  return (
    <Paper withBorder radius="md" className={classes.card}>
      {look === 'picture' && (
        <UnstyledButton className={classes.stage} aria-label={t('enlarge', { name })} onClick={() => setViewed(true)}>
          <img src={pictureUrl} alt={name} loading="lazy" onError={onPictureError} />
        </UnstyledButton>
      )}
      <Row leading={<IconTile icon={fileIcons[look]} tone={tone} />} title={name} subtitle={detail} {...actionOf()} />
      {isViewed && look === 'picture' && <PictureViewer url={pictureUrl} alt={name} onClose={close} />}
      {isViewed && look === 'text' && <TextViewer url={url} name={name} onClose={close} />}
    </Paper>
  );
}

function TextViewer({ name, url, onClose }: { name: string; url: string; onClose: () => void }) {
  const t = useFileWords();
  return (
    <Dialog
      size={960}
      title={
        <Text span inherit lineClamp={1}>
          {name}
        </Text>
      }
      onClose={onClose}
    >
      <Stack gap="sm">
        <QueryState query={useFileText(url)} empty={{ icon: fileIcons.text, title: t('emptyText') }}>
          {(blocks) => (
            <pre className={classes.text} tabIndex={0}>
              {blocks.map((block, index) => (
                <span key={index}>{block}</span>
              ))}
            </pre>
          )}
        </QueryState>
        <Button ms="auto" variant="light" leftSection={<Download size={16} />} onClick={() => download(url, name)}>
          {t('download')}
        </Button>
      </Stack>
    </Dialog>
  );
}
