import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { HttpTransport } from '../../data/api/HttpTransport';
import { useConnectivityStore, useIsOffline } from '../store/connectivityStore';

const PROBE_INTERVAL_MS = 3_000;

// NetInfo would otherwise poll a third-party address. Only our own server matters here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tracks the network and the server, pauses queries while either is down, and probes for recovery. */
export function useConnectivityMonitor(transport: HttpTransport): void {
  const isOffline = useIsOffline();
  const shouldProbe = useConnectivityStore(
    state => state.hasNetwork && !state.isServerReachable,
  );

  useEffect(() => {
    transport.onReachabilityChange = isServerReachable =>
      useConnectivityStore.setState({ isServerReachable });
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      useConnectivityStore.setState({ hasNetwork: isConnected !== false }),
    );
    return () => {
      transport.onReachabilityChange = undefined;
      unsubscribe();
    };
  }, [transport]);

  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);

  useEffect(() => {
    if (!shouldProbe) {
      return;
    }
    const timer = setInterval(() => transport.probeServer(), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldProbe, transport]);
}
