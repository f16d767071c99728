import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { lifecycle } from './lifecycle';
import type { Device } from './types';

/** A browser tells only the region. */
const IMPERIAL_REGIONS = new Set<string | null>(['US', 'LR', 'MM']);

export const device: Device = {
  now: () => Date.now(),
  newId: () => randomUUID(),
  unitSystem() {
    const [{ measurementSystem, regionCode }] = getLocales();
    // `uk` counts as metric: its gyms' plates are in kilograms.
    const isImperial = measurementSystem ? measurementSystem === 'us' : IMPERIAL_REGIONS.has(regionCode);
    return isImperial ? 'imperial' : 'metric';
  },
  languages: () => getLocales().map(({ languageTag }) => languageTag),
  lifecycle,
};
