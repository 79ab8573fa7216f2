import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useTheme } from '@/hooks/useTheme';
import { Logo } from './Logo';
import { Icon, type IconName } from './ui/Icon';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

export const TABS: { route: string; label: string; icon: IconName }[] = [
  { route: 'index', label: 'Drones', icon: 'drone' },
  { route: 'flights', label: 'Flights', icon: 'map' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
];

/** Along the bottom of a phone, and down the side of a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const wide = useIsWide();
  const { width, height } = useWindowDimensions();
  const inline = wide || width > height;

  const tabs = TABS.map(({ route, label, icon }) => {
    const selected = state.routes[state.index]?.name === route;
    const ink = selected ? colors.text : colors.textMuted;
    const name = (
      <Text variant={inline ? 'label' : 'badge'} color={ink} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    );
    return (
      <Touchable
        key={route}
        role="tab"
        aria-selected={selected}
        onPress={() => navigation.navigate(route)}
        style={[styles.tab, !wide && styles.bottomTab]}
      >
        <View
          style={[
            styles.pill,
            wide && styles.sidePill,
            selected && { backgroundColor: colors.golden },
          ]}
        >
          <Icon name={icon} color={ink} />
          {inline && name}
        </View>
        {!inline && name}
      </Touchable>
    );
  });

  const ground = { backgroundColor: colors.card, borderColor: colors.border };
  if (!wide) {
    const clear = { paddingBottom: insets.bottom, paddingHorizontal: insets.left };
    return (
      <View role="tablist" style={[styles.bottomBar, ground, clear]}>
        {tabs}
      </View>
    );
  }
  return (
    <View role="navigation" style={styles.sideBar}>
      <View style={[styles.brand, { backgroundColor: colors.navy, paddingTop: insets.top + 14 }]}>
        <Logo size={32} />
        <Text variant="strong" color={colors.textOnDark}>
          Remote Drone
        </Text>
      </View>
      <View role="tablist" style={[styles.sideTabs, ground]}>
        {tabs}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { minHeight: TOUCH_TARGET, gap: 2 },
  bottomBar: { flexDirection: 'row', borderTopWidth: 1 },
  bottomTab: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 6 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  sideBar: { width: 224 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: 14,
  },
  sideTabs: { flex: 1, gap: space.xs, padding: space.md, borderRightWidth: 1 },
  sidePill: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
});
