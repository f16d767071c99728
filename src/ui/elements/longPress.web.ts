import type { PointerEvent as ReactPointerEvent } from 'react';

/** A finger that has gone further is scrolling or swiping. */
const SLOP = 10;

let press: AbortController | undefined;

function swallow(event: Event): void {
  event.preventDefault();
  event.stopPropagation();
}

/** Calls `onHeld` if the pointer stays down and still. The click or the menu that a hold ends in is dropped. */
export function watchForHold(down: ReactPointerEvent, delayMs: number, onHeld: () => void): void {
  press?.abort();
  if (!down.isPrimary || down.button !== 0) return;
  const watching = (press = new AbortController());
  const options = { signal: watching.signal, capture: true };
  const timer = setTimeout(() => {
    addEventListener('click', swallow, { ...options, once: true });
    onHeld();
  }, delayMs);
  const giveUp = (): void => clearTimeout(timer);
  const hasStrayed = ({ clientX, clientY }: PointerEvent): boolean =>
    Math.hypot(clientX - down.clientX, clientY - down.clientY) > SLOP;

  watching.signal.addEventListener('abort', giveUp);
  addEventListener('pointermove', (move) => hasStrayed(move) && giveUp(), options);
  for (const end of ['pointerup', 'pointercancel']) addEventListener(end, giveUp, options);
  // A drag ends in no click, so the wait for one lasts until the next input.
  for (const next of ['pointerdown', 'keydown']) addEventListener(next, () => watching.abort(), options);
  if (down.pointerType === 'touch') addEventListener('contextmenu', swallow, options);
}
