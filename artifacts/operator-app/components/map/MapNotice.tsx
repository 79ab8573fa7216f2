import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Insets } from './viewport';

/** Says why there is no map, in the middle of the uncovered area. */
export function MapNotice({
  insets,
  children,
}: {
  insets: Insets;
  children: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, insets]}>
      <Text variant="detail" color={colors.textMuted} style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  words: { maxWidth: 240, paddingHorizontal: space.lg, textAlign: 'center' },
});
