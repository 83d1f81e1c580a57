import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../../domain/device/Services';

export const nativeClipboard: Clipboard = {
  copyText: text => SystemClipboard.setString(text),
};
