import { AppState, Platform } from 'react-native';

export interface WindowListeners {
  onBlur: () => void;
  onLeave: () => void;
}

/** Android stays `active` under its notification drawer, where iOS reports `inactive`. */
export function watchWindow({ onBlur }: WindowListeners): () => void {
  const blur = Platform.OS === 'android' ? AppState.addEventListener('blur', onBlur) : null;
  return () => blur?.remove();
}
