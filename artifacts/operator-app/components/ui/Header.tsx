import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useTheme } from '@/hooks/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** Adds a Back button. It leads here when the screen was opened by a link and has no history. */
  back?: Href;
  actions?: ReactNode;
}

export function Header({ title, subtitle, back, actions }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  usePageTitle(title);

  return (
    <View
      style={[
        styles.header,
        {
          backgroundColor: colors.navy,
          paddingTop: insets.top + space.sm,
          paddingLeft: insets.left + space.lg,
          paddingRight: insets.right + space.lg,
        },
      ]}
    >
      <View style={styles.side}>
        {back && (
          <IconButton
            icon="arrow-left"
            label="Back"
            variant="onNavy"
            onPress={() => (router.canGoBack() ? router.back() : router.replace(back))}
          />
        )}
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="title" color={colors.textOnDark} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={colors.textOnDarkMuted} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingBottom: space.sm },
  side: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, flexDirection: 'row', gap: space.sm },
  actions: { justifyContent: 'flex-end' },
  titles: { flex: 1, alignItems: 'center' },
});
