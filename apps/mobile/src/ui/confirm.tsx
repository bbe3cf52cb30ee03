import { answer, useConfirmation } from '@multipush/client/forms/confirm';
import { useCommonWords } from '@multipush/client/i18n/common';
import { space } from '@multipush/client/theme';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button.tsx';
import { Dialog } from './Dialog.tsx';

export function ConfirmHost() {
  const asked = useConfirmation();
  const common = useCommonWords();
  if (!asked) return null;
  const buttons = (
    <View style={styles.choices}>
      <View style={styles.choice}>
        <Button variant="neutral" label={asked.cancelLabel ?? common('cancel')} onPress={() => answer(false)} />
      </View>
      <View style={styles.choice}>
        <Button
          variant={asked.destructive ? 'danger' : 'primary'}
          label={asked.confirmLabel}
          onPress={() => answer(true)}
        />
      </View>
    </View>
  );
  return <Dialog title={asked.title} message={asked.message} buttons={buttons} onClose={() => answer(false)} />;
}

const styles = StyleSheet.create({
  // Labels that do not fit side by side are stacked, with the verb on top.
  choices: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm },
  choice: { flexGrow: 1, minWidth: '42%', maxWidth: '100%' },
});
