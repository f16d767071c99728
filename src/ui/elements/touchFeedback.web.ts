import type { PointerEvent } from 'react';

/** A quicker tap shows its result instead, and a scroll has begun by then. */
const SHOW_AFTER_MS = 50;

/** Marks a control for as long as a finger rests on it, which `:active` cannot be relied on to do. */
export function showTouch({ pointerType, currentTarget: control }: PointerEvent): void {
  if (pointerType === 'mouse') return;
  const touching = new AbortController();
  const timer = setTimeout(() => control.setAttribute('data-touched', ''), SHOW_AFTER_MS);
  function release(): void {
    clearTimeout(timer);
    control.removeAttribute('data-touched');
    touching.abort();
  }
  for (const end of ['pointerup', 'pointercancel'])
    addEventListener(end, release, { signal: touching.signal, capture: true });
}
