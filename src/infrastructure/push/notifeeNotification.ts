import {
  type AndroidChannel,
  AndroidImportance,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { TappedNotification } from '../../domain/device/PushGateway';

export const FEED_CHANNEL: AndroidChannel = {
  id: 'feed',
  name: 'Requests and replies',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export const REMINDER_CHANNEL: AndroidChannel = {
  ...FEED_CHANNEL,
  id: 'reminders',
  name: 'Appointment reminders',
};

interface Content extends TappedNotification {
  title: string;
  body: string;
}

/** notifee parses titles and bodies as HTML on Android, and they hold text that clients typed. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

export function toNotifeeNotification(
  { id, kind, requestId, title, body }: Content,
  channelId: string,
): Notification {
  const tapped: TappedNotification = { id, kind, requestId };
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { tapped: JSON.stringify(tapped) },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      // A group of new requests that has grown replaces itself under the same ID.
      onlyAlertOnce: true,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export function toTappedNotification(
  notification: Notification | undefined,
): TappedNotification | undefined {
  const tapped = notification?.data?.tapped;
  return typeof tapped === 'string' ? JSON.parse(tapped) : undefined;
}
