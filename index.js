import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import { App } from './App';
import { createBackend } from './src/data/api/Backend';
import { webSocketConnector } from './src/data/realtime/webSocketConnector';
import { readServerUrl } from './src/infrastructure/config/serverUrl';
import { createCrashReporter } from './src/infrastructure/crashReports/crashlyticsReporter';
import { expoImageCache } from './src/infrastructure/images/expoImageCache';
import { keychainTokenStorage } from './src/infrastructure/keychain/keychainTokenStorage';
import { nativeDocumentPicker } from './src/infrastructure/pickers/nativeDocumentPicker';
import { nativeImagePicker } from './src/infrastructure/pickers/nativeImagePicker';
import { registerBackgroundHandlers } from './src/infrastructure/push/backgroundHandlers';
import { createPushGateway } from './src/infrastructure/push/notifeePushGateway';
import { nativeClipboard } from './src/infrastructure/sharing/nativeClipboard';
import { nativeShareDialog } from './src/infrastructure/sharing/nativeShareDialog';

const appVersion = `${getVersion()} (${getBuildNumber()})`;
const crashReporter = createCrashReporter(appVersion);
const backend = createBackend(readServerUrl(), keychainTokenStorage);
const pushGateway = createPushGateway(backend.api);

/** @type {import('./src/domain/device/Services').Services} */
const services = {
  appVersion,
  clipboard: nativeClipboard,
  crashReporter,
  deepLinks: Linking,
  documentPicker: nativeDocumentPicker,
  imageCache: expoImageCache,
  imagePicker: nativeImagePicker,
  pushGateway,
  shareDialog: nativeShareDialog,
  socketConnector: webSocketConnector,
};

function PhoneApp() {
  return <App backend={backend} services={services} />;
}

registerBackgroundHandlers(pushGateway);
registerRootComponent(PhoneApp);
