import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTH, fonts, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  value: string;
  onChange: (value: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ value, onChange, style }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, style]}>
      <TextInput
        aria-label="Search by name"
        placeholder="Search by name"
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          { backgroundColor: colors.card, borderColor: colors.border, color: colors.text },
        ]}
      />
      <View style={styles.glass}>
        <Icon name="search" size={18} color={colors.textMuted} />
      </View>
      {value !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChange('')} style={styles.clear}>
          <Icon name="x" size={18} color={colors.textMuted} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingHorizontal: TOUCH_TARGET,
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
    fontFamily: fonts.regular,
    // Safari zooms the page when a smaller field takes the focus.
    fontSize: 16,
  },
  glass: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: {
    position: 'absolute',
    right: 2,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
