import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ThumbPadProps } from './ThumbPad';

/** On pointer events, because Gesture Handler's web build drops the move that leaves the view. */
export function ThumbPad({
  onThumbDown,
  onThumbMove,
  onThumbUp,
  ...view
}: ThumbPadProps): ReactElement {
  const pad = useRef<View & HTMLElement>(null);
  const down = useEffectEvent(onThumbDown);
  const move = useEffectEvent(onThumbMove);
  const up = useEffectEvent(onThumbUp);

  useEffect(() => {
    const element = pad.current;
    if (!element) return;
    let start: PointerEvent | null = null;

    const onDown = (event: PointerEvent): void => {
      if (start || event.button !== 0) return;
      start = event;
      element.setPointerCapture(event.pointerId);
      down();
    };
    const onMove = ({ pointerId, clientX, clientY }: PointerEvent): void => {
      if (pointerId === start?.pointerId) move(clientX - start.clientX, clientY - start.clientY);
    };
    const onEnd = ({ pointerId }: PointerEvent): void => {
      if (pointerId !== start?.pointerId) return;
      start = null;
      up();
    };

    const listening = new AbortController();
    const on = (type: string, listener: (event: PointerEvent) => void): void =>
      element.addEventListener(type, listener as EventListener, { signal: listening.signal });
    on('pointerdown', onDown);
    on('pointermove', onMove);
    // Chromium holds `pointermove` back until the next frame, but sends this one at once.
    on('pointerrawupdate', onMove);
    for (const type of ['pointerup', 'pointercancel', 'lostpointercapture']) on(type, onEnd);
    // A thumb held still is a long press.
    on('contextmenu', (event) => event.preventDefault());
    element.style.touchAction = 'none';
    return () => listening.abort();
  }, []);

  return <View {...view} ref={pad} />;
}
