import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/theme';
import { useOperator } from '@/hooks/useOperator';
import { useTheme } from '@/hooks/useTheme';
import { ReadingGrid } from './ReadingGrid';
import { KEY_READINGS } from './readings';

/** Stands in for the panel while the video is full screen. */
export function ReadingStrip({ atBottomEdge }: { atBottomEdge: boolean }): ReactElement {
  const { colors } = useTheme();
  const safe = useSafeAreaInsets();
  const isFresh = useOperator(({ freshness }) => freshness === 'fresh');
  return (
    <View
      style={[
        styles.strip,
        { backgroundColor: isFresh ? colors.card : colors.stale },
        atBottomEdge && [styles.floating, { marginBottom: safe.bottom + space.sm }],
      ]}
    >
      <ReadingGrid readings={KEY_READINGS} columns={4} size="heading" />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg },
  floating: { width: '96%', maxWidth: 420, alignSelf: 'center', borderRadius: radius.card },
});
