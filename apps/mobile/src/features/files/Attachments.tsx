import { useFileLook } from '@multipush/client/files/use-attachments';
import type { Offer, Pictures } from '@multipush/client/files/use-pictures';
import { useFileWords } from '@multipush/client/files/words';
import { radius, space } from '@multipush/client/theme';
import type { Attachment } from '@multipush/contract/attachments';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, Linking, Pressable, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useVisitTeam } from '../teams/useVisitTeam.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { PictureViewer } from '../../ui/PictureViewer.tsx';
import { Row } from '../../ui/Row.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { makeStyles } from '../../ui/theme.ts';
import { useOpenLink } from '../browser/useOpenLink.ts';
import { fileIcons } from './icons.ts';
import { TextViewer } from './TextViewer.tsx';

const TALLEST_PICTURE = 360;
/** A mail may have many more, which a phone has no memory for. Their rows open them. */
const MOST_PREVIEWS = 10;

interface Props {
  files: Attachment[];
  pictures: Pictures;
  offer: Offer;
  teamId?: string;
}

export function Attachments({ files, pictures, offer, teamId }: Props) {
  const t = useFileWords();
  if (files.length === 0) return null;
  return (
    <Stack role="group" aria-label={t('files')} gap="sm">
      {offer && <Banner tone="accent" icon={ImageOff} {...offer} />}
      {files.map((file, index) => (
        <FileCard key={file.id} file={file} pictures={pictures} teamId={teamId} hasPreview={index < MOST_PREVIEWS} />
      ))}
    </Stack>
  );
}

type CardProps = Pick<Props, 'pictures' | 'teamId'> & { file: Attachment; hasPreview: boolean };

function FileCard({ file, pictures, teamId, hasPreview }: CardProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const visitTeam = useVisitTeam();
  const openLink = useOpenLink();
  const { look, tone, detail, pictureUrl, onPictureError } = useFileLook(file, pictures);
  const [isViewed, setViewed] = useState(false);
  const [name, url] = [file.name, file.url ?? ''];
  const opensViewer = look === 'text' || (look === 'picture' && !hasPreview);
  const isDownload = file.state === 'stored' && !opensViewer;
  const close = () => setViewed(false);

  function open() {
    if (isDownload) return Linking.openURL(url);
    if (opensViewer) return setViewed(true);
    if (look !== 'no_room') return openLink(url);
    visitTeam(teamId);
    return navigation.navigate('Files');
  }

  return (
    <View style={styles.card}>
      {look === 'picture' && hasPreview && (
        <Picture name={name} url={pictureUrl} onPress={() => setViewed(true)} onError={onPictureError} />
      )}
      <Row
        icon={fileIcons[look]}
        tone={tone}
        title={name}
        subtitle={detail}
        trailing={isDownload && <Icon icon={Download} size={16} />}
        chevron={!isDownload && look !== 'removed'}
        onPress={look === 'removed' ? undefined : open}
      />
      {isViewed && look === 'picture' && <PictureViewer url={pictureUrl} alt={name} onClose={close} />}
      {isViewed && look === 'text' && <TextViewer url={url} name={name} onClose={close} />}
    </View>
  );
}

function Picture({
  name,
  url,
  onPress,
  onError,
}: Record<'name' | 'url', string> & Record<'onPress' | 'onError', () => void>) {
  const t = useFileWords();
  const styles = useStyles();
  const [natural, setNatural] = useState<{ width: number; height: number }>();
  const fitted = natural && {
    aspectRatio: natural.width / natural.height,
    maxWidth: natural.width * Math.min(1, TALLEST_PICTURE / natural.height),
    // A transparent chart is drawn for white paper.
    backgroundColor: 'white',
  };
  return (
    <Pressable
      role="button"
      aria-label={t('enlarge', { name })}
      onPress={onPress}
      style={({ pressed }) => [styles.stage, pressed && styles.pressed]}
    >
      <Image
        source={{ uri: url }}
        aria-label={name}
        style={[styles.picture, fitted]}
        onLoad={() => !natural && Image.getSize(url, (width, height) => setNatural({ width, height }), onError)}
        onError={onError}
      />
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.control, overflow: 'hidden' },
  stage: { minHeight: 2 * space.xxl, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.subtle },
  pressed: { opacity: 0.8 },
  picture: { width: '100%', aspectRatio: 2 },
}));
