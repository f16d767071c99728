/** Only Android's browsers vibrate, and they log an error if asked before the user's first tap. */
export function vibrateInBrowser(pattern: number[]): void {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(pattern);
}
