import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** For a step that cannot be undone. A system alert would do nothing on the website. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onCancel}
    >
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
            <Button
              label={confirmLabel}
              variant="danger"
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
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
