import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import type { Palette } from '../../constants/palette';
import { useSheet } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { PillButton, type PillLook } from '../Buttons/PillButton';

interface Props {
  title: string;
  message: string;
  confirm: { label: string; look: PillLook; busy: boolean; onPress(): void };
  cancelLabel: string;
  onCancel(): void;
  /** Shown under the message. */
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  confirm,
  cancelLabel,
  onCancel,
  children,
}: Props) {
  const styles = useSheet(dialogSheet);
  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={120}
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.scrim}
          onPress={onCancel}
        />
      }
      backdropOpacity={0.5}
      backdropTransitionInTiming={120}
      onBackButtonPress={onCancel}
      style={styles.frame}
    >
      <ScrollView
        testID="dialog"
        style={styles.panel}
        contentContainerStyle={styles.contents}
      >
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText tone="muted" style={styles.message}>
          {message}
        </AppText>
        {children}
        <PillButton testID="confirm" {...confirm} />
        <PillButton
          testID="cancel"
          look="bare"
          label={cancelLabel}
          onPress={onCancel}
        />
      </ScrollView>
    </Modal>
  );
}

const dialogSheet = (palette: Palette) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: palette.scrim },
    frame: { marginHorizontal: 20, marginVertical: 60, alignItems: 'center' },
    panel: {
      flexGrow: 0,
      width: '100%',
      maxWidth: 400,
      borderRadius: 16,
      backgroundColor: palette.card,
    },
    contents: { gap: 8, padding: 24, paddingBottom: 12 },
    message: { marginBottom: 12 },
  });
