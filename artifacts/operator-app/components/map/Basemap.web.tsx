import type { JumpToOptions, Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { mapboxToken } from '@/constants/config';
import { MAX_ZOOM, MIN_ZOOM, type Camera } from './viewport';

const TILES = 'https://api.mapbox.com/styles/v1/mapbox/outdoors-v12/tiles/512/{z}/{x}/{y}{ratio}';

const STYLE: StyleSpecification = mapboxToken
  ? {
      version: 8,
      sources: {
        mapbox: { type: 'raster', tiles: [`${TILES}?access_token=${mapboxToken}`], tileSize: 512 },
      },
      layers: [
        { id: 'tiles', type: 'raster', source: 'mapbox', paint: { 'raster-fade-duration': 0 } },
      ],
    }
  : { version: 8, sources: {}, layers: [] };

interface Props {
  camera: Camera;
  onUserMove: (camera: Camera) => void;
  /** The browser has no WebGL, or MapLibre could not be fetched. */
  onFailure: () => void;
}

function viewOf({ centre, zoom }: Camera): JumpToOptions {
  return { center: [centre.lon, centre.lat], zoom };
}

export function Basemap({ camera, onUserMove, onFailure }: Props): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const reportMove = useEffectEvent(onUserMove);
  const reportFailure = useEffectEvent(onFailure);
  const currentView = useEffectEvent(() => viewOf(camera));

  useEffect(() => {
    let isUnmounted = false;
    async function open(): Promise<void> {
      const { Map } = await import('maplibre-gl');
      if (isUnmounted || !containerRef.current) return;
      const map = new Map({
        container: containerRef.current,
        style: STYLE,
        ...currentView(),
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        fadeDuration: 0,
        attributionControl: false,
        // The arrow keys fly the drone, and north stays up.
        keyboard: false,
        dragRotate: false,
        touchPitch: false,
        boxZoom: false,
      });
      mapRef.current = map;
      map.touchZoomRotate.disableRotation();
      map.getCanvas().removeAttribute('tabindex');
      map.on('move', ({ originalEvent }) => {
        // Jumps and resizes are moves too. A single notch of the wheel carries no original event.
        if (!originalEvent && !map.isZooming()) return;
        const { lat, lng } = map.getCenter();
        reportMove({ centre: { lat, lon: lng }, zoom: map.getZoom() });
      });
    }
    open().catch(() => reportFailure());
    return () => {
      isUnmounted = true;
      mapRef.current?.remove();
      mapRef.current = null;
    };
  }, []);

  // Never eased: without a graphics card, an animated camera delays the sticks by 100 ms.
  useEffect(() => void mapRef.current?.jumpTo(viewOf(camera)), [camera]);

  return <div ref={containerRef} style={CONTAINER} />;
}

const CONTAINER = { position: 'absolute', inset: 0, touchAction: 'none', cursor: 'grab' } as const;
