import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';

import {colors} from '../../styles/theme';
import type {NotificationPermission, Notifier} from '../deviceAdapters';

const CHANNEL_ID = 'reminder';
const NOTIFICATION_ID = 'tonight';

const pressListeners = new Set<() => void>();
/** True when a press arrived before the app subscribed, as it does on a cold start. */
let hasUnreportedPress = false;

function reportPress(): void {
  hasUnreportedPress = pressListeners.size === 0;
  pressListeners.forEach(listener => listener());
}

async function handleEvent({type}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportPress();
  }
}

function toPermission({authorizationStatus}: NotificationSettings): NotificationPermission {
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

async function scheduleReminder(time: Date): Promise<void> {
  await notifee.createChannel({id: CHANNEL_ID, name: 'Evening reminder'});
  await notifee.createTriggerNotification(
    {
      id: NOTIFICATION_ID,
      title: 'What’s on tonight?',
      body: 'Your shortlist is waiting. Pick one and press play.',
      android: {channelId: CHANNEL_ID, smallIcon: 'ic_notification', color: colors.violet},
    },
    // An inexact alarm needs no exact-alarm permission.
    {
      type: TriggerType.TIMESTAMP,
      timestamp: time.getTime(),
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

/** Call once, outside React: the background handler must exist before any screen does. */
export function createNotifier(): Notifier {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifee.requestPermission()),
    schedule: scheduleReminder,
    cancel: () => notifee.cancelNotification(NOTIFICATION_ID),
    subscribeToPress(listener) {
      pressListeners.add(listener);
      notifee.getInitialNotification().then(initialNotification => {
        if (initialNotification || hasUnreportedPress) {
          reportPress();
        }
      });
      return () => pressListeners.delete(listener);
    },
  };
}
