import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

/** The gazetteer's licence asks for this wherever its names are shown. */
export function PlaceCredit(): ReactElement {
  const { colors } = useTheme();
  return (
    <Text variant="caption" color={colors.textMuted}>
      Place names: GeoNames (geonames.org), CC BY 4.0
    </Text>
  );
}
