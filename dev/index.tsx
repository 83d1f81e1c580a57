import { AppRegistry } from 'react-native';
import { App } from '../App';
import { createBackend } from '../src/data/api/Backend';
import { webSocketConnector } from '../src/data/realtime/webSocketConnector';
import type { Services } from '../src/domain/device/Services';
import { showToast } from '../src/presentation/store/toastStore';
import {
  browserDocumentPicker,
  browserImagePicker,
} from './browserFilePickers';
import { browserTokenStorage } from './browserTokenStorage';
import { FakePushGateway } from './FakePushGateway';

const parameters = new URLSearchParams(window.location.search);
const serverUrl = parameters.get('server') ?? 'http://localhost:8080';
// A banner covers the header, so tests, which name their own server, get banners only on request.
const hasBanners = !parameters.has('server') || parameters.has('banners');
const backend = createBackend(serverUrl, browserTokenStorage);

const services: Services = {
  appVersion: 'preview',
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  crashReporter: { reportError: error => console.error(error) },
  // A browser cannot receive needlebook:// links, so the `link` parameter supplies one.
  deepLinks: {
    getInitialURL: async () => parameters.get('link'),
    addEventListener: () => ({ remove: () => {} }),
  },
  documentPicker: browserDocumentPicker,
  // The HTTP cache of the browser holds the images, and a page cannot clear it.
  imageCache: {
    prefetchImage: async url => {
      new Image().src = url;
    },
    clearImages: async () => {},
  },
  imagePicker: browserImagePicker,
  pushGateway: new FakePushGateway(backend.api, {
    hasBanners,
    isPermissionDenied: parameters.has('denyPush'),
  }),
  shareDialog: {
    shareLink: async url => showToast(`A phone would now share ${url}`),
  },
  socketConnector: webSocketConnector,
};

function PreviewApp() {
  return <App backend={backend} services={services} />;
}

AppRegistry.registerComponent('main', () => PreviewApp);
AppRegistry.runApplication('main', {
  rootTag: document.getElementById('root'),
});
