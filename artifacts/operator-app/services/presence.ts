import { AppState } from 'react-native';
import type { OperatorLink } from './operatorLink';
import { watchWindow } from './windowEvents';

/** Tells the link when the operator looks away, leaves or comes back. Returns a way to stop. */
export function reportPresence(link: OperatorLink): () => void {
  let isAway = false;
  const onBlur = (): void => link.steer({ type: 'inputsCancelled' });
  const onLeave = (): void => {
    isAway = true;
    link.dispatch({ type: 'controlLeft' });
  };

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') onLeave();
    else if (state !== 'active') onBlur();
    else if (isAway) {
      isAway = false;
      link.wake();
    }
  });
  const stopWatchingWindow = watchWindow({ onBlur, onLeave });

  return () => {
    appState.remove();
    stopWatchingWindow();
  };
}
