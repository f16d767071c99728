import { onBrowserBack } from './browserHistory';

let newestFirst: readonly (() => boolean)[] = [];

function onKeyDown(event: KeyboardEvent): void {
  if (event.key !== 'Escape' || event.isComposing) return;
  if (newestFirst.some((handler) => handler())) event.preventDefault();
}

/** Escape and the browser's Back stand in for Android's back button. */
export function onBackButton(handler: () => boolean): () => void {
  newestFirst = [handler, ...newestFirst];
  // In the capture phase, because a text field keeps its key presses to itself.
  window.addEventListener('keydown', onKeyDown, { capture: true });
  const leaveHistory = onBrowserBack(handler);
  return () => {
    leaveHistory();
    newestFirst = newestFirst.filter((other) => other !== handler);
  };
}
