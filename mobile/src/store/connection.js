import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { createClock } from '../sync/clock';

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

/** Set by every reply from the server. */
export const serverClock = createClock(Date.now);

export const serverNow = serverClock.now;
