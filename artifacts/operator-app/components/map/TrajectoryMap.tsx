import { useState, type ReactElement } from 'react';
import type { Position } from '@remote-drone/link-protocol';
import { MapFrame } from './MapFrame';
import { MapSurface } from './MapSurface';
import { DroneMarker, EndpointMarker } from './markers';
import { RecentreButton } from './RecentreButton';
import type { Marker } from './surface';
import { fitPath, type Frame, type Insets } from './viewport';

interface Props {
  path: readonly [Position, ...Position[]];
  /** Where on the path the drone is drawn. */
  current: Position;
  insets?: Partial<Insets>;
}

/** A recorded flight, shown whole. Fills its parent. */
export function TrajectoryMap({ insets, ...rest }: Props): ReactElement {
  return <MapFrame insets={insets}>{(frame) => <FittedMap frame={frame} {...rest} />}</MapFrame>;
}

function FittedMap({
  frame,
  path,
  current,
}: Omit<Props, 'insets'> & { frame: Frame }): ReactElement {
  const [aim, setAim] = useState(() => ({ frame, camera: fitPath(path, frame) }));
  const [isMoved, setIsMoved] = useState(false);
  const refit = (): void => {
    setAim({ frame, camera: fitPath(path, frame) });
    setIsMoved(false);
  };
  if (frame !== aim.frame) refit();

  const end = path.length > 1 && path.at(-1);
  const markers: Marker[] = [];
  if (end) markers.push({ id: 'end', position: end, icon: <EndpointMarker which="end" /> });
  markers.push({ id: 'start', position: path[0], icon: <EndpointMarker which="start" /> });
  if (end) markers.push({ id: 'drone', position: current, icon: <DroneMarker heading={null} /> });

  return (
    <>
      <MapSurface
        frame={frame}
        camera={aim.camera}
        line={path}
        markers={markers}
        onUserMove={() => setIsMoved(true)}
      />
      {isMoved && (
        <RecentreButton label="Show the whole flight" insets={frame.insets} onPress={refit} />
      )}
    </>
  );
}
