import { foldText } from '@/domain/transfer/foldText';
import type { Unit } from '@/domain/units';

const UNIT_SPELLINGS: [RegExp, Unit][] = [
  [/^(kgs?|kilo(gram+e?)?s?|кг)$/, 'kg'],
  [/^(lbs?|pounds?|libras?|фунт.*)$/, 'lb'],
  [/^(kms?|kilomet(er|re|ro)s?|км)$/, 'km'],
  [/^(mi|miles?|meilen|millas|milhas|мил.*)$/, 'mi'],
  [/^(m|met(er|re|ro)s?|metri|м|метр.*)$/, 'm'],
  [/^(yds?|yards?)$/, 'yd'],
  [/^(ft|feet)$/, 'ft'],
];

export function unitNamed(text: string): Unit | undefined {
  const word = foldText(text).replace(/[.\s]/g, '');
  return UNIT_SPELLINGS.find(([spelling]) => spelling.test(word))?.[1];
}

export interface Heading {
  /** As the file spells it. */
  label: string;
  /** In lower case, without punctuation or unit: "Weight (kg)" and "weight_lbs" are both "weight". */
  name: string;
  unit?: Unit;
}

export function headingOf(label: string): Heading {
  const words = foldText(label.slice(0, 100))
    .split(/[\s_()[\].-]+/)
    .filter(Boolean);
  const unit = unitNamed(words.at(-1) ?? '');
  const name = (unit && words.length > 1 ? words.slice(0, -1) : words).join(' ');
  return { label, name, unit };
}

/** The position of the first name that the header has, or -1. */
export function findHeading(header: readonly Heading[], names: readonly string[]): number {
  for (const name of names) {
    const index = header.findIndex(
      (heading) => heading.name.replaceAll(' ', '') === name.replaceAll(' ', ''),
    );
    if (index >= 0) return index;
  }
  return -1;
}
