import type { IsoMonth } from '@/domain/calendar';
import type { IsoDate } from '@/domain/model';

// A collection's key is its name. These are the other keys.

export const META_KEY = 'meta';
export const INDEX_KEY = 'index';
export const DAY_PREFIX = 'day/';
export const MONTH_PREFIX = 'month/';
export const SET_ASIDE_PREFIX = 'setAside/';

export const dayKey = (date: IsoDate): string => DAY_PREFIX + date;
export const monthKey = (month: IsoMonth): string => MONTH_PREFIX + month;
