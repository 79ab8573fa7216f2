import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Feather.glyphMap | 'drone';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

const ARMS = 'M6 6 18 18M18 6 6 18';
const ROTORS = 'M10 6a4 4 0 1 0-4 4M14 6a4 4 0 1 1 4 4M10 18a4 4 0 1 1-4-4M14 18a4 4 0 1 0 4-4';

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, color }: Props): ReactElement {
  const { colors } = useTheme();
  const ink = color ?? colors.text;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {name === 'drone' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
          <Path d={ARMS + ROTORS} stroke={ink} strokeWidth={1.8} strokeLinecap="round" />
          <Rect x={9} y={9} width={6} height={6} rx={2} fill={ink} />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={ink} style={{ lineHeight: size }} />
      )}
    </View>
  );
}
