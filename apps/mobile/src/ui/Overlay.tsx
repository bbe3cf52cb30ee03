import { useCommonWords } from '@multipush/client/i18n/common';
import { type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, TextInput } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useColors } from './theme.ts';
import { ToastHost } from './toast.tsx';

interface Props {
  label: string;
  position: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** On iOS an overlay lies below the keyboard, and makes no room for one that was already up. */
function useDismissKeyboard() {
  // Read before the overlay's own fields can take the focus.
  const [typingBehind] = useState(() => Platform.OS === 'ios' && TextInput.State.currentlyFocusedInput());
  useEffect(() => {
    if (typingBehind) TextInput.State.blurTextInput(typingBehind);
  }, [typingBehind]);
}

/** Dims the app behind a dialog or a sheet. */
export function Overlay({ label, position, onClose, children }: Props) {
  const colors = useColors();
  const common = useCommonWords();
  useDismissKeyboard();
  const content = (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.stage, { justifyContent: position, backgroundColor: colors.scrim }]}
    >
      <Pressable
        aria-hidden={Platform.OS === 'web'}
        aria-label={common('close')}
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {children}
      <ToastHost />
    </KeyboardAvoidingView>
  );
  // iOS presents one Modal at a time, and would drop a question that is asked from a sheet.
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center' },
  // A browser focuses it first, which would draw a ring around the whole window.
  scrim: { outlineStyle: 'solid', outlineWidth: 0 },
});
