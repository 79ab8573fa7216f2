import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Button } from './Button';
import { DialogLayer } from './DialogLayer';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  tone?: 'primary' | 'danger';
  /** Covers the whole window. Otherwise it covers only its parent, and the sticks stay in reach. */
  modal?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Unlike a system alert, it never stops the app's timers. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  tone = 'primary',
  modal = false,
  onConfirm,
  onCancel,
}: Props): ReactElement | null {
  const { colors, shadows } = useTheme();
  if (!visible) return null;

  const dialog = (
    <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
      <View style={[styles.dialog, shadows.floating, { backgroundColor: colors.card }]}>
        <ScrollView contentContainerStyle={styles.words}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color={colors.textMuted}>{message}</Text>
        </ScrollView>
        <View style={styles.buttons}>
          <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.button} />
          <Button label={confirmLabel} variant={tone} onPress={onConfirm} style={styles.button} />
        </View>
      </View>
    </View>
  );

  return modal ? (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onCancel}
    >
      {dialog}
    </Modal>
  ) : (
    <DialogLayer label={title} onDismiss={onCancel}>
      {dialog}
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.tile,
  },
  words: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1 },
});
