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
/** A toast of one or two lines, with the gaps around it. */
const COVERED_HEIGHT = 96;

let shown: ToastMessage | undefined;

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

/** How much of the foot of a screen's content is under a toast now. */
export function heightUnderToast(): number {
  return shown ? COVERED_HEIGHT : 0;
}

export function hideToast(): void {
  if (shown) Toast.hide();
}

export function showError(error: unknown): void {
  // A mistake in the code, unlike a refusal, must also fail whichever test meets it.
  if (error instanceof TypeError || error instanceof ReferenceError) console.error(error);
  showToast({ title: 'That did not work', message: error instanceof Error ? error.message : String(error) });
}
