import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './ui/Icon';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 4, backgroundColor: colors.golden },
      ]}
    >
      <Icon name="drone" size={size * 0.62} color={colors.navy} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
