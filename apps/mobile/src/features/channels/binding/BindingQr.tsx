import { useChannelWords } from '@multipush/client/channels/words';
import { palettes, radius, space } from '@multipush/client/theme';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { View } from 'react-native';
import QRCode from 'react-qr-code';
import { Button } from '../../../ui/Button.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { makeStyles } from '../../../ui/theme.ts';
import { useCopy } from '../../../ui/useCopy.ts';

// Scanners want dark on light, with a margin, in either theme.
const { surface: paper, text: ink } = palettes.light;

export function BindingQr({ link, label }: { link: string; label: string }) {
  const t = useChannelWords();
  const copy = useCopy();
  const styles = useStyles();
  const [showsHelp, setShowsHelp] = useState(false);
  return (
    <Stack gap="sm" align="center">
      <View accessible role="img" aria-label={label} style={styles.paper}>
        <QRCode value={link} size={184} level="M" bgColor={paper} fgColor={ink} />
      </View>
      {showsHelp ? (
        <>
          <Text variant="secondary" color="muted" centered>
            {t('qrOnThisPhone')}
          </Text>
          <Button variant="secondary" icon={Link} label={t('copyLink')} onPress={() => copy(link)} />
        </>
      ) : (
        <Button variant="plain" label={t('onlyThisPhone')} onPress={() => setShowsHelp(true)} />
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  paper: {
    padding: space.xl,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: paper,
  },
}));
