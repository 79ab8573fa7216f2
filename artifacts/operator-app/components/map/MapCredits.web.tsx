import { Link } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAuth } from '@/context/AuthContext';
import { useTheme } from '@/hooks/useTheme';
import { scaleBar } from './scaleBar';
import { metresPerPixel, type Camera, type Insets } from './viewport';

const ATTRIBUTION = [
  { label: '© Mapbox', href: 'https://www.mapbox.com/about/maps' },
  { label: '© OpenStreetMap', href: 'https://www.openstreetmap.org/copyright' },
  { label: 'Improve this map', href: 'https://apps.mapbox.com/feedback/' },
] as const;

interface Props {
  camera: Camera;
  insets: Insets;
  tiles: 'mapbox' | 'none' | 'failed';
}

/** The scale bar, and under it where the map comes from. */
export function MapCredits({ camera, insets, tiles }: Props): ReactElement {
  const { colors } = useTheme();
  const { label, widthPx } = scaleBar(metresPerPixel(camera), useAuth().user.units);
  const plate = [styles.plate, { backgroundColor: colors.card }];

  return (
    <View
      style={[styles.credits, { left: insets.left, right: insets.right, bottom: insets.bottom }]}
    >
      <View style={plate}>
        <Text testID="map-scale" variant="caption" tabular>
          {label}
        </Text>
        <View style={[styles.bar, { width: widthPx, borderColor: colors.text }]} />
      </View>
      {tiles === 'mapbox' && (
        <View style={plate}>
          {ATTRIBUTION.map(({ label, href }) => (
            <Link key={href} href={href} target="_blank" rel="noreferrer">
              <Text variant="caption">{label}</Text>
            </Link>
          ))}
        </View>
      )}
      {tiles === 'failed' && (
        <View style={plate}>
          <Text variant="caption">Basic map: no pan or zoom</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  credits: {
    position: 'absolute',
    alignItems: 'flex-start',
    gap: space.xs,
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  plate: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 6,
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
