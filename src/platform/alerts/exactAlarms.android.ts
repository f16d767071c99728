import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';
import type { AlertPermission } from '../types';

const ANDROID_12 = 31;

export async function exactAlarmPermission(): Promise<AlertPermission['exactAlarms']> {
  if (Number(Platform.Version) < ANDROID_12) return 'notNeeded';
  return (await canScheduleExactAlarms()) ? 'granted' : 'denied';
}

/** Android has no prompt for this, only a page in its settings. */
export function requestExactAlarms(): Promise<void> {
  return openSettings('alarms');
}
