import Mapbox from '@rnmapbox/maps';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mapboxToken } from '@/constants/config';
import { space } from '@/constants/theme';
import { useAuth } from '@/context/AuthContext';
import { useTheme } from '@/hooks/useTheme';
import { MapNotice } from './MapNotice';
import type { MapSurfaceProps } from './surface';
import { lineCoordinates, MAX_ZOOM, MIN_ZOOM, type Camera } from './viewport';

const LOGO = { width: 88, height: 28 };

if (mapboxToken) {
  // In this order: on Android, switching telemetry off builds a map, which needs the token.
  void Mapbox.setAccessToken(mapboxToken);
  Mapbox.setTelemetryEnabled(false);
}

export function MapSurface(props: MapSurfaceProps): ReactElement {
  if (mapboxToken) return <MapboxSurface {...props} />;
  return (
    <MapNotice insets={props.frame.insets}>
      The map needs a Mapbox token. Everything else works without it.
    </MapNotice>
  );
}

function stopAt({ centre, zoom }: Camera): Mapbox.CameraStop {
  return { centerCoordinate: [centre.lon, centre.lat], zoomLevel: zoom, animationMode: 'none' };
}

function MapboxSurface({
  frame,
  camera,
  line,
  markers,
  onUserMove,
}: MapSurfaceProps): ReactElement {
  const { units } = useAuth().user;
  const cameraRef = useRef<Mapbox.Camera>(null);
  useEffect(() => cameraRef.current?.setCamera(stopAt(camera)), [camera]);

  const left = frame.insets.left + space.sm;
  const bottom = frame.insets.bottom + space.sm;
  return (
    <Mapbox.MapView
      style={styles.fill}
      styleURL={Mapbox.StyleURL.Outdoors}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      logoPosition={{ left, bottom }}
      attributionPosition={{ left: left + LOGO.width, bottom }}
      scaleBarPosition={{ left, bottom: bottom + LOGO.height }}
      scaleBarUnits={units}
      onCameraChanged={({ gestures, properties }) => {
        if (gestures.isGestureActive) onUserMove(properties.zoom);
      }}
    >
      <Mapbox.Camera
        ref={cameraRef}
        defaultSettings={stopAt(camera)}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      {line.length > 1 && <Line line={line} />}
      {markers.map(({ id, position, icon }, index) => (
        <Mapbox.MarkerView
          key={id}
          coordinate={[position.lon, position.lat]}
          allowOverlap
          // Otherwise the marker that was added last would be on top.
          isSelected={index === markers.length - 1}
        >
          {icon}
        </Mapbox.MarkerView>
      ))}
    </Mapbox.MapView>
  );
}

function Line({ line }: Pick<MapSurfaceProps, 'line'>): ReactElement {
  const { colors } = useTheme();
  return (
    <Mapbox.ShapeSource
      id="path"
      shape={{ type: 'LineString', coordinates: lineCoordinates(line) }}
    >
      <Mapbox.LineLayer
        id="path-line"
        style={{ lineColor: colors.navyLight, lineWidth: 3.5, lineCap: 'round', lineJoin: 'round' }}
      />
    </Mapbox.ShapeSource>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
