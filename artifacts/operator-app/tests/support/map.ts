import Mapbox from '@rnmapbox/maps';
import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

// The native modules have this event, but the library's own mock of them lacks it.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'camerachanged';

/** A map draws nothing until it knows its size, and jest lays nothing out. */
export async function layOutMap() {
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  fireEvent(await screen.findByTestId('map'), 'layout', { nativeEvent: { layout } });
  const mapbox = screen.UNSAFE_queryByType(Mapbox.MapView);
  if (mapbox) fireEvent(mapbox.children[0], 'layout', { nativeEvent: { layout } });
}

/** The [lon, lat] at which Mapbox is told to draw a marker. */
export function coordinateOf(marker: string) {
  const views = screen.UNSAFE_getAllByType(Mapbox.MarkerView);
  return views.find((view) => view.findAllByProps({ testID: `${marker}-marker` }).length > 0)?.props
    .coordinate;
}

export function drawnLine() {
  return screen.UNSAFE_queryByType(Mapbox.ShapeSource)?.props.shape.coordinates;
}
