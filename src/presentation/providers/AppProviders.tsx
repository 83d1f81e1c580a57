import { type PropsWithChildren, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ConfirmationModal } from '../components/common/ConfirmationModal';
import { ToastOverlay } from '../components/common/ToastOverlay';
import { useConnectivityMonitor } from '../hooks/useConnectivityMonitor';
import { useConfirmationStore } from '../store/confirmationStore';
import { colors } from '../theme';
import { type Dependencies, DependenciesContext } from './dependencies';
import { QueryProvider } from './QueryProvider';

export function AppProviders({
  backend,
  services,
  children,
}: PropsWithChildren<Dependencies>) {
  const dependencies = useMemo(
    () => ({ backend, services }),
    [backend, services],
  );
  const isConfirming = useConfirmationStore(state => state.pending !== null);
  useConnectivityMonitor(backend.transport);

  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <View style={styles.root} aria-hidden={isConfirming}>
              <QueryProvider>{children}</QueryProvider>
            </View>
            <ConfirmationModal />
            <ToastOverlay />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screen },
});
