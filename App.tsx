import { StatusBar } from 'react-native';
import { RootNavigator } from './src/presentation/navigation/RootNavigator';
import { AppProviders } from './src/presentation/providers/AppProviders';
import type { Dependencies } from './src/presentation/providers/dependencies';

export function App({ backend, services }: Dependencies) {
  return (
    <AppProviders backend={backend} services={services}>
      <StatusBar barStyle="light-content" />
      <RootNavigator />
    </AppProviders>
  );
}
