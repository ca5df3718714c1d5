import { API_PREFIX, contract } from '@hanekumi/shared';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnection, type ConnectionState } from '../store/connection';
import { serverUrl } from './api/serverUrl';
import { announceSyncMoment } from './syncMoments';

function nextState(network: NetInfoState, current: ConnectionState): ConnectionState {
  if (network.isConnected === false) return 'offline';
  // Null means that a check is under way.
  const reachable = network.isInternetReachable ?? current !== 'unreachable';
  return reachable ? 'online' : 'unreachable';
}

export function recheckConnection(): void {
  void NetInfo.refresh();
}

export function watchConnection(): () => void {
  NetInfo.configure({
    reachabilityUrl: serverUrl + API_PREFIX + contract.getHealth.path,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });

  const stopListening = NetInfo.addEventListener((network) => {
    const before = useConnection.getState().state;
    const state = nextState(network, before);
    if (state === before) return;
    useConnection.setState({ state });
    onlineManager.setOnline(state !== 'offline');
    if (state === 'online') announceSyncMoment();
  });

  // In Chromium, NetInfo ignores the `online` and `offline` events that `onlineManager` receives.
  const unsubscribeFromOnlineManager = onlineManager.subscribe(recheckConnection);

  const foreground = AppState.addEventListener('change', (appState) => {
    // Pauses `refetchInterval` polling in the background.
    focusManager.setFocused(appState !== 'background');
    if (appState !== 'active') return;
    // NetInfo can miss a change that happened in the background.
    recheckConnection();
    announceSyncMoment();
  });

  return () => {
    stopListening();
    unsubscribeFromOnlineManager();
    foreground.remove();
  };
}
