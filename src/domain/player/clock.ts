import { instantOf } from '../calendar';
import type { PlayerState } from '../model';

// In the player's rules, `now` and `at` are milliseconds since 1970.

/** A second tap this soon is a slip of the thumb, not a split or a round. */
export const SLIP_SEC = 1;

/** Seconds into the phase. A clock that was set back gives 0. */
export function elapsedSeconds({ startedAt, pausedAt }: PlayerState, now: number): number {
  return Math.max(0, ((pausedAt ? Date.parse(pausedAt) : now) - Date.parse(startedAt)) / 1000);
}

/** When the phase ends by itself: never for a stopwatch, or while it waits for the user. */
export function endOf({ startedAt, seconds, pausedAt, askedAt }: PlayerState): number | null {
  const isWaiting = seconds === null || pausedAt || askedAt;
  return isWaiting ? null : Date.parse(startedAt) + Math.round(seconds * 1000);
}

/** The figure on the clock. A countdown rounds up, so that it reads 0 only when it is over. */
export function shownSeconds(player: PlayerState, now: number): number {
  const elapsed = elapsedSeconds(player, now);
  return player.seconds === null ? Math.floor(elapsed) : Math.max(0, Math.ceil(player.seconds - elapsed));
}

export function pause(player: PlayerState, now: number): PlayerState {
  return { ...player, pausedAt: player.pausedAt ?? instantOf(now) };
}

export function resume(player: PlayerState, now: number): PlayerState {
  const startedAt = instantOf(now - Math.round(elapsedSeconds(player, now) * 1000));
  return { ...player, startedAt, pausedAt: null };
}
