import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

// By default NetInfo probes another host. Whether our own server answers is what counts.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const useConnection = create(() => ({ offline: false }));

export function setOffline(offline) {
  if (offline === useConnection.getState().offline) return;
  useConnection.setState({ offline });
  onlineManager.setOnline(!offline);
}

NetInfo.addEventListener(({ isConnected }) => setOffline(isConnected === false));

export const useOffline = () => useConnection((connection) => connection.offline);
