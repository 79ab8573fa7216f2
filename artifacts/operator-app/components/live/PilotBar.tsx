import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useOperator } from '@/hooks/useOperator';
import { useTheme } from '@/hooks/useTheme';
import { UNKNOWN } from '@/utils/format';
import { headlineOf } from './headline';
import { useArrangement } from './useArrangement';

const SMALL_PHONE_WIDTH = 360;

const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

/** Says who is flying. It is golden while that is this operator, and at no other time. */
export function PilotBar({ droneName }: { droneName: string }): ReactElement {
  const { colors } = useTheme();
  const safe = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const arrangement = useArrangement();
  const { title, activity } = useOperator(headlineOf);
  const isMine = useOperator(({ whoIsFlying }) => whoIsFlying === 'you');

  useEffect(() => {
    if (isMine) AccessibilityInfo.announceForAccessibility(title);
  }, [isMine, title]);

  const ink = isMine ? colors.navy : colors.textOnDark;
  const softInk = isMine ? colors.navy : colors.textOnDarkMuted;
  const isTall = arrangement !== 'sideways' && width >= SMALL_PHONE_WIDTH;
  const isLarge = isTall && (isMine || arrangement === 'desk');
  const padding = arrangement === 'desk' ? space.sm : space.xs;
  const name = (
    <Text
      variant="detail"
      color={softInk}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={styles.line}
    >
      {droneName}
    </Text>
  );

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: isMine ? colors.golden : colors.navy,
          paddingTop: safe.top + padding,
          paddingBottom: arrangement === 'sideways' ? space.xs : space.sm,
          paddingLeft: safe.left + space.md,
          paddingRight: safe.right + space.md,
        },
      ]}
    >
      {isMine && <StatusBar style="dark" />}
      <IconButton icon="arrow-left" label="Back" variant="onNavy" onPress={goBack} />
      <View style={styles.words}>
        {arrangement === 'upright' && name}
        <Text
          testID="pilot"
          role="heading"
          aria-live="polite"
          variant="heading"
          color={ink}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={[styles.title, isTall && styles.tallTitle, isLarge && styles.largeTitle]}
        >
          {title}
        </Text>
        <View style={styles.subtitle}>
          <Text
            testID="activity"
            variant="label"
            color={ink}
            tabular
            maxFontSizeMultiplier={1.3}
            style={styles.line}
          >
            {activity}
          </Text>
          {arrangement !== 'upright' && name}
        </View>
      </View>
      {isMine && <RoundTrip />}
    </View>
  );
}

function RoundTrip(): ReactElement {
  const { colors, tones } = useTheme();
  const roundTripMs = useOperator(({ session }) => session?.roundTripMs ?? null);
  const degraded = useOperator(({ session }) => session?.degraded);
  return (
    <View
      accessible
      style={[styles.roundTrip, { backgroundColor: degraded ? tones.danger.solid : colors.navy }]}
    >
      <Text variant="caption" color={colors.textOnDark} maxFontSizeMultiplier={1.3}>
        Round trip
      </Text>
      <Text testID="round-trip" variant="strong" color={colors.textOnDark} tabular>
        {roundTripMs === null ? UNKNOWN : `${roundTripMs} ms`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  title: { fontSize: 20, lineHeight: 26 },
  // The same at both sizes: a bar that changed height would resize the map just as control ends.
  tallTitle: { lineHeight: 32 },
  largeTitle: { fontSize: 26 },
  subtitle: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  line: { flexShrink: 1 },
  roundTrip: {
    minWidth: 76,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
});
