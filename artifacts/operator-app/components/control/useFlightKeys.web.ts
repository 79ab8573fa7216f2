import type { Sticks } from '@remote-drone/link-protocol';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { useLink } from '@/context/LinkContext';
import type { OperatorLink } from '@/services/operatorLink';

/** A mouse or a trackpad is the best sign of a keyboard that a browser gives. */
export const HAS_KEYBOARD = matchMedia('(any-pointer: fine)').matches;

/** By position, so that W, A, S and D lie together on every keyboard layout. */
const KEY_AXES: Record<string, Partial<Sticks>> = {
  KeyW: { throttle: 1 },
  KeyS: { throttle: -1 },
  KeyA: { yaw: -1 },
  KeyD: { yaw: 1 },
  ArrowUp: { pitch: 1 },
  ArrowDown: { pitch: -1 },
  ArrowLeft: { roll: -1 },
  ArrowRight: { roll: 1 },
};

function swallow(event: KeyboardEvent): void {
  event.preventDefault();
  event.stopPropagation();
}

function listenForKeys(link: OperatorLink): () => void {
  const releaseAll = (): void => {
    for (const source of Object.keys(KEY_AXES)) link.steer({ type: 'inputReleased', source });
  };

  const onKeyDown = (event: KeyboardEvent): void => {
    const { code, repeat } = event;
    const axes = KEY_AXES[code];
    if (code === 'Space') {
      swallow(event);
      if (!repeat) link.dispatch({ type: 'orderGiven', order: 'hold' });
    } else if (event.metaKey || event.ctrlKey || event.altKey) {
      // The browser owns shortcuts, and macOS reports no key going up while Command is down.
      releaseAll();
    } else if (axes && link.snapshot.phase !== 'idle') {
      swallow(event);
      if (!repeat) link.steer({ type: 'inputPressed', source: code, axes });
    }
  };

  const onKeyUp = (event: KeyboardEvent): void => {
    if (event.code === 'Space') swallow(event);
    else if (event.code in KEY_AXES) link.steer({ type: 'inputReleased', source: event.code });
  };

  const listening = new AbortController();
  // Capturing comes before any focused button or map can act on the key.
  const options = { capture: true, signal: listening.signal };
  window.addEventListener('keydown', onKeyDown, options);
  window.addEventListener('keyup', onKeyUp, options);
  // An open context menu takes the keyboard without blurring the window.
  window.addEventListener('contextmenu', releaseAll, options);
  return () => listening.abort();
}

export function useFlightKeys(isListening: boolean): void {
  const link = useLink();
  useEffect(() => (isListening ? listenForKeys(link) : undefined), [link, isListening]);
}

/** Moves the focus to the dialog that takes the ref, and back afterwards. Escape closes it. */
export function useDialogKeys(onEscape: () => void): RefObject<HTMLElement | null> {
  const dialog = useRef<HTMLElement>(null);
  const onKeyDown = useEffectEvent(({ code }: KeyboardEvent) => {
    if (code === 'Escape') onEscape();
  });

  useEffect(() => {
    const opener = document.activeElement;
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    dialog.current?.focus({ preventScroll: true });
    window.addEventListener('keydown', listener, true);
    return () => {
      window.removeEventListener('keydown', listener, true);
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, []);
  return dialog;
}
