import { useState, type ReactElement } from 'react';
import { homeOf, type Position, type Telemetry } from '@remote-drone/link-protocol';
import { MapFrame } from './MapFrame';
import { MapNotice } from './MapNotice';
import { MapSurface } from './MapSurface';
import { DroneMarker, HomeMarker } from './markers';
import { RecentreButton } from './RecentreButton';
import type { Marker } from './surface';
import { EMPTY_TRACK, withSample } from './track';
import { useFollow } from './useFollow';
import type { Frame, Insets } from './viewport';

interface Props {
  telemetry: Telemetry | null;
  stale: boolean;
  /** How much of each edge other things cover. The drone and the map's controls stay clear. */
  insets: Insets;
}

/** Fills its parent. It remembers one drone's trail, so give it the drone's id as its key. */
export function LiveMap({ telemetry, stale, insets }: Props): ReactElement {
  const [track, setTrack] = useState(EMPTY_TRACK);
  if (telemetry && telemetry.ts !== track.ts) setTrack(withSample(track, telemetry));

  const { position, hasFix, trail } = track;
  const home = telemetry && homeOf(telemetry);
  const markers: Marker[] = [];
  if (home) markers.push({ id: 'home', position: home, icon: <HomeMarker /> });
  if (position) {
    const icon = <DroneMarker heading={telemetry?.heading ?? null} stale={stale || !hasFix} />;
    markers.push({ id: 'drone', position, icon });
  }

  return (
    <MapFrame insets={insets}>
      {(frame) =>
        position ? (
          <FollowingMap frame={frame} target={position} trail={trail} markers={markers} />
        ) : (
          <MapNotice insets={frame.insets}>
            The map appears once the drone has a position.
          </MapNotice>
        )
      }
    </MapFrame>
  );
}

interface FollowingMapProps {
  frame: Frame;
  target: Position;
  trail: readonly Position[];
  markers: Marker[];
}

function FollowingMap({ frame, target, trail, markers }: FollowingMapProps): ReactElement {
  const { camera, isFollowing, pause, resume } = useFollow(target, frame);
  return (
    <>
      <MapSurface frame={frame} camera={camera} line={trail} markers={markers} onUserMove={pause} />
      {!isFollowing && (
        <RecentreButton label="Recentre on the drone" insets={frame.insets} onPress={resume} />
      )}
    </>
  );
}
