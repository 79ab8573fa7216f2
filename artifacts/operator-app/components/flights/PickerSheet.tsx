import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  title: string;
  onClose: () => void;
  /** Adds a Done button, which also closes the sheet. */
  onDone?: () => void;
  children: ReactNode;
}

export function PickerSheet({ title, onClose, onDone, children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const finish = (): void => {
    onDone?.();
    onClose();
  };
  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.card, paddingBottom: insets.bottom + space.lg },
          ]}
        >
          <View style={styles.bar}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <Button compact variant="quiet" label="Cancel" onPress={onClose} />
            {onDone && <Button compact label="Done" onPress={finish} />}
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '85%',
    padding: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: space.sm },
  title: { flex: 1, paddingLeft: space.md },
});
