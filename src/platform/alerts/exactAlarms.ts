import type { AlertPermission } from '../types';

// iOS delivers on time without asking, and is built without react-native-permissions.

export async function exactAlarmPermission(): Promise<AlertPermission['exactAlarms']> {
  return 'notNeeded';
}

export async function requestExactAlarms(): Promise<void> {}
