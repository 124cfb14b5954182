import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address. Whether our own server answers is what matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports at once, then on every change. A connection of unknown state counts as present. */
export function watchConnection(report: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => report(state.isConnected !== false));
}
