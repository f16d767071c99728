import type { Instant, ProStatus } from '../model';

const TRUSTED_FOR_MS = 7 * 24 * 3600 * 1000;

/**
 * PRO holds for seven days from the store's last clear answer, so that it works offline.
 * The days count both ways, so that turning the clock back does not make it last for ever.
 */
export function holdsPro({ isPro, proCheckedAt }: ProStatus, now: Instant): boolean {
  if (!isPro || !proCheckedAt) return false;
  return Math.abs(Date.parse(now) - Date.parse(proCheckedAt)) <= TRUSTED_FOR_MS;
}
