import type { PointerEvent as ReactPointerEvent } from 'react';

/** A finger that has gone further is scrolling or swiping. */
const SLOP = 10;

const INTERRUPTIONS = ['pointerup', 'pointercancel', 'wheel', 'keydown'];

let press: AbortController | undefined;

function swallow(event: Event): void {
  event.preventDefault();
  event.stopPropagation();
}

/** Calls `onHeld` if the pointer stays down and still. The click or the menu that a hold ends in is dropped. */
export function watchForHold(down: ReactPointerEvent, delayMs: number, onHeld: () => void): void {
  press?.abort();
  if (!down.isPrimary || down.button !== 0) return;
  const held = down.currentTarget;
  const watching = (press = new AbortController());
  const options = { signal: watching.signal, capture: true };
  // A key's or a screen reader's click counts no presses in `detail`.
  const endsHold = (click: MouseEvent): boolean => click.detail > 0 && held.contains(click.target as Node);
  const timer = setTimeout(() => {
    if (!held.isConnected) return;
    addEventListener('click', (click) => endsHold(click) && swallow(click), { ...options, once: true });
    onHeld();
  }, delayMs);
  const giveUp = (): void => clearTimeout(timer);
  const hasStrayed = ({ clientX, clientY }: PointerEvent): boolean =>
    Math.hypot(clientX - down.clientX, clientY - down.clientY) > SLOP;

  watching.signal.addEventListener('abort', giveUp);
  addEventListener('pointermove', (move) => hasStrayed(move) && giveUp(), options);
  for (const interruption of INTERRUPTIONS) addEventListener(interruption, giveUp, options);
  addEventListener('contextmenu', down.pointerType === 'mouse' ? giveUp : swallow, options);
  // A drag ends in no click, so the wait for one lasts until the next press.
  addEventListener('pointerdown', () => watching.abort(), options);
}
