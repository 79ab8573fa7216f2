import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo would probe a third party's host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener: () => void): () => void {
  return NetInfo.addEventListener(listener);
}
