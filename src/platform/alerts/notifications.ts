import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { AlertPermission, Cue } from '../types';
import { VIBRATION } from './tones';

/** A channel's sound cannot change once it exists, so each sound setting has its own. */
const CHANNELS = { sound: 'timers', silent: 'timers-silent' };

/** iOS rejects a time that has passed by the moment it is asked, and drops the fraction of a second. */
const MIN_NOTICE_MS = 2000;

/** While the app is in front it gives the cue itself, and a notification would be a second one. */
export function hideNotificationsInForeground(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
}

/** Android needs these before it will show its prompt. Creating one again changes nothing. */
export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const shared = {
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: VIBRATION.end,
    showBadge: false,
  };
  await Notifications.setNotificationChannelAsync(CHANNELS.sound, { ...shared, name: 'Timers' });
  await Notifications.setNotificationChannelAsync(CHANNELS.silent, {
    ...shared,
    name: 'Timers without sound',
    sound: null,
  });
}

export async function notificationPermission(): Promise<AlertPermission['notifications']> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // On Android, `granted` with another status means switched off in the settings, which no prompt undoes.
  return canAskAgain && !granted ? 'askable' : 'blocked';
}

export async function requestNotifications(): Promise<void> {
  if ((await notificationPermission()) === 'blocked') return Linking.openSettings();
  await createChannels();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} });
}

export async function schedule(cue: Cue): Promise<void> {
  const at = Math.max(cue.at, Date.now() + MIN_NOTICE_MS);
  // iOS vibrates only along with a sound, so a silent cue plays a file of silence.
  const noSound = Platform.OS === 'ios' ? 'silence.wav' : false;
  await Notifications.scheduleNotificationAsync({
    identifier: cue.id,
    content: {
      title: cue.title,
      body: cue.body,
      sound: cue.sound || noSound,
      // Without this, Android marks a cue with no sound as silent and overrides the channel's vibration.
      vibrate: VIBRATION.end,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.ceil(at / 1000) * 1000,
      channelId: cue.sound ? CHANNELS.sound : CHANNELS.silent,
    },
  });
}

export function cancel(id: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(id);
}

export async function scheduledIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

export function dismissDelivered(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}
