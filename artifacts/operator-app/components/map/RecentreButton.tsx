import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/theme';
import { CREDITS_HEIGHT } from './surface';
import type { Insets } from './viewport';

interface Props {
  label: string;
  insets: Insets;
  onPress: () => void;
}

export function RecentreButton({ label, insets, onPress }: Props): ReactElement {
  return (
    <IconButton
      icon="crosshair"
      variant="floating"
      label={label}
      onPress={onPress}
      style={[
        styles.button,
        { left: insets.left + space.sm, bottom: insets.bottom + CREDITS_HEIGHT },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute' },
});
