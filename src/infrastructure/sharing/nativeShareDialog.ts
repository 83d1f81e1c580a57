import Share from 'react-native-share';
import type { ShareDialog } from '../../domain/device/Services';

export const nativeShareDialog: ShareDialog = {
  async shareLink(url) {
    await Share.open({ url, failOnCancel: false });
  },
};
