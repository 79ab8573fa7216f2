import type { WindowListeners } from './windowEvents';

/** In a browser `AppState` follows the tab's visibility and nothing else. */
export function watchWindow({ onBlur, onLeave }: WindowListeners): () => void {
  const watching = new AbortController();
  window.addEventListener('blur', onBlur, { signal: watching.signal });
  window.addEventListener('pagehide', onLeave, { signal: watching.signal });
  return () => watching.abort();
}
