import { useEffect } from 'react';
import Toast from 'react-native-toast-message';

export interface ToastMessage {
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
  /** Called when it goes, or is replaced. */
  onHide?: () => void;
}

const SHOWN_MS = 3500;
const SHOWN_WITH_ACTION_MS = 7000;

let shown: ToastMessage | undefined;
let extraBarHeight = 0;

/** Keeps toasts clear of a bar that stands above the tabs. */
export function useToastsAbove(barHeight: number): void {
  useEffect(() => {
    extraBarHeight = barHeight;
    return () => void (extraBarHeight = 0);
  }, [barHeight]);
}

export function toastLift(): number {
  return extraBarHeight;
}

function forgetShown(): void {
  shown?.onHide?.();
  shown = undefined;
}

/** Shows a message in place of the last one. */
export function showToast(toast: ToastMessage): void {
  forgetShown();
  shown = toast;
  const visibilityTime = toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS;
  Toast.show({ type: 'message', props: toast, visibilityTime, onHide: forgetShown });
}

export function hideToast(): void {
  if (shown) Toast.hide();
}

export function showError(error: unknown): void {
  showToast({ title: 'That did not work', message: error instanceof Error ? error.message : String(error) });
}
