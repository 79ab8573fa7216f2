import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapboxToken } from '@/constants/config';
import { useTheme } from '@/hooks/useTheme';
import { Basemap } from './Basemap.web';
import { MapCredits } from './MapCredits.web';
import type { MapSurfaceProps } from './surface';
import { gridPath, linePath } from './svgPaths';
import { pixelOf, type Camera, type Frame } from './viewport';

/**
 * MapLibre gives the tiles and the gestures. Everything that changes in flight is plain markup on
 * top: without a graphics card each WebGL frame would delay the sticks, and without WebGL the
 * drone and its trail still show.
 */
export function MapSurface({
  frame,
  camera,
  line,
  markers,
  onUserMove,
}: MapSurfaceProps): ReactElement {
  const [moved, setMoved] = useState<{ from: Camera; to: Camera }>();
  const [hasFailed, setHasFailed] = useState(false);
  const shown = moved?.from === camera ? moved.to : camera;

  return (
    <>
      <Grid camera={shown} frame={frame} />
      <Basemap
        camera={camera}
        onFailure={() => setHasFailed(true)}
        onUserMove={(to) => {
          setMoved({ from: camera, to });
          onUserMove(to.zoom);
        }}
      />
      <Line line={line} camera={shown} frame={frame} />
      {markers.map(({ id, position, icon }) => {
        const { x, y } = pixelOf(position, shown, frame);
        return (
          <View
            key={id}
            style={[styles.marker, { transform: [{ translateX: x }, { translateY: y }] }]}
          >
            {icon}
          </View>
        );
      })}
      <MapCredits
        camera={shown}
        insets={frame.insets}
        tiles={hasFailed ? 'failed' : mapboxToken ? 'mapbox' : 'none'}
      />
    </>
  );
}

interface LayerProps {
  camera: Camera;
  frame: Frame;
}

const LAYER = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
} as const;

/** It lies under the tiles, so it also shows wherever they cannot be loaded. */
function Grid({ camera, frame }: LayerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <svg aria-hidden style={LAYER}>
      <path data-testid="map-grid" d={gridPath(camera, frame)} stroke={colors.border} />
    </svg>
  );
}

function Line({
  line,
  camera,
  frame,
}: LayerProps & Pick<MapSurfaceProps, 'line'>): ReactElement | null {
  const { colors } = useTheme();
  if (line.length < 2) return null;
  return (
    <svg aria-hidden style={LAYER} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <path
        data-testid="map-line"
        d={linePath(line, camera, frame)}
        stroke={colors.navyLight}
        strokeWidth={3.5}
      />
    </svg>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
