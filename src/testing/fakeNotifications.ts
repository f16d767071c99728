import type {
  DateTriggerInput,
  NotificationChannelInput,
  NotificationContentInput,
  NotificationHandler,
} from 'expo-notifications';
import { AppState } from 'react-native';

// Stands in for expo-notifications and the system behind it, on Jest's fake clock:
// jest.mock('expo-notifications', () => jest.requireActual('@/testing/fakeNotifications'))

interface Request {
  identifier: string;
  content: NotificationContentInput;
  trigger: DateTriggerInput;
}

/** Scheduling is slower than cancelling, so that a careless cancel overtakes it. */
const SCHEDULE_MS = 30;
const CANCEL_MS = 1;

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

function newSystem() {
  return {
    permission: GRANTED,
    schedulingFails: false,
    /** As on Android without exact alarms. */
    lateByMs: 0,
    calls: [] as string[],
    channels: new Map<string, NotificationChannelInput>(),
    handler: undefined as NotificationHandler | undefined,
    pending: new Map<string, Request & { timer: ReturnType<typeof setTimeout> }>(),
    /** What the user saw outside the app, and when. */
    shown: [] as (NotificationContentInput & { at: number })[],
  };
}

export const system = newSystem();

export function resetSystem(): void {
  for (const id of system.pending.keys()) drop(id);
  Object.assign(system, newSystem());
}

const delay = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

function drop(id: string): void {
  clearTimeout(system.pending.get(id)?.timer);
  system.pending.delete(id);
}

async function deliver({ identifier, content }: Request): Promise<void> {
  drop(identifier);
  const isShown =
    AppState.currentState === 'background' ||
    (await system.handler?.handleNotification({} as never))?.shouldShowBanner;
  if (isShown && system.permission.status === 'granted') system.shown.push({ ...content, at: Date.now() });
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export function setNotificationHandler(handler: NotificationHandler): void {
  system.handler = handler;
}

export async function setNotificationChannelAsync(id: string, channel: NotificationChannelInput) {
  system.channels.set(id, channel);
}

export async function getPermissionsAsync() {
  return system.permission;
}

export async function requestPermissionsAsync() {
  system.calls.push(`prompt with ${system.channels.size} channels`);
  system.permission = GRANTED;
}

export async function scheduleNotificationAsync(request: Request) {
  system.calls.push(`schedule ${request.identifier}`);
  await delay(SCHEDULE_MS);
  const wait = Number(request.trigger.date) - Date.now();
  if (system.schedulingFails || wait <= 0) throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
  drop(request.identifier);
  system.pending.set(request.identifier, {
    ...request,
    timer: setTimeout(() => void deliver(request), wait + system.lateByMs),
  });
  return request.identifier;
}

export async function cancelScheduledNotificationAsync(id: string) {
  system.calls.push(`cancel ${id}`);
  await delay(CANCEL_MS);
  drop(id);
}

export async function getAllScheduledNotificationsAsync() {
  return [...system.pending.values()];
}

export async function dismissAllNotificationsAsync() {}
