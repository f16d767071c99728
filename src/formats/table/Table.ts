import { once } from 'remeda';
import type { Answers, Questions } from '@/domain/transfer/imported';
import { toStored, type Unit } from '@/domain/units';
import { dateReader, type Moment } from '../dates';
import { findHeading, unitNamed, type Heading } from './header';
import { decimalMarkIn, parseNumber, parseSpelledDuration, type DecimalMark } from './numbers';
import type { Row } from './rows';

/** Why a row is left out, in words for the user. */
export class RowProblem extends Error {}

/** A column's position, or the names it may have. One that the file lacks reads as blank. */
type Place = number | string | readonly string[];
export type Column<T> = (row: Row) => T;

const UNITS_OF = { weight: ['kg', 'lb'], distance: ['km', 'mi', 'm', 'yd', 'ft'] };
/** Units for the height of a jump, which a row may name but the app does not show. */
const METRES_IN = new Map([
  ['cm', 0.01],
  ['in', 0.0254],
]);
const WITH_UNIT = /^([\d.,]{1,20}) ?([a-z]+\.?)$/i;
const ROWS_TO_FIND_MARK = 2000;

export function quote(text: string): string {
  return `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;
}

/** For a value that a row can do without: one that cannot be read, or is 0, counts as absent. */
export function optional(column: Column<number | null>): Column<number | undefined> {
  return (row) => {
    try {
      return column(row) || undefined;
    } catch {
      return undefined;
    }
  };
}

/** Reads columns by meaning, however the file spells its numbers, dates and units. */
export class Table {
  readonly questions: Questions = {};

  constructor(
    readonly header: readonly Heading[],
    private readonly rows: readonly Row[],
    private readonly delimiter: string,
    private readonly answers: Answers,
  ) {}

  ask<Name extends keyof Answers>(name: Name, example: string): Answers[Name] {
    this.questions[name] ||= example;
    return this.answers[name];
  }

  indexOf(place: Place): number {
    return typeof place === 'number' ? place : findHeading(this.header, [place].flat());
  }

  text(place: Place): Column<string> {
    const index = this.indexOf(place);
    return index < 0 ? () => '' : (row) => row.cells[index]?.trim() ?? '';
  }

  hasCell(place: Place, pattern: RegExp): boolean {
    return this.rows.map(this.text(place)).some((cell) => pattern.test(cell));
  }

  number(place: Place): Column<number | null> {
    const text = this.text(place);
    const decimalMark = once(() => this.decimalMarkOf(text));
    return (row) => {
      const value = parseNumber(text(row), decimalMark);
      if (Number.isNaN(value)) throw this.unreadable(place, row, 'a number');
      return value;
    };
  }

  /** In seconds. */
  duration(place: Place): Column<number | null> {
    const text = this.text(place);
    const decimalMark = once(() => this.decimalMarkOf(text));
    return (row) => {
      const seconds = parseNumber(text(row), decimalMark);
      const value = Number.isNaN(seconds) ? parseSpelledDuration(text(row)) : seconds;
      if (Number.isNaN(value)) throw this.unreadable(place, row, 'a duration');
      return value;
    };
  }

  /** In kilograms or metres. The unit is the cell's, else the row's, else the heading's, else the user's answer. */
  quantity(kind: 'weight' | 'distance', place: Place, unitPlace: Place = -1): Column<number | null> {
    const text = this.text(place);
    const unitText = this.text(unitPlace);
    const decimalMark = once(() => this.decimalMarkOf(text));
    const ofKind = (unit?: Unit): Unit | undefined =>
      unit && UNITS_OF[kind].includes(unit) ? unit : undefined;
    const headingUnit = ofKind(this.header[this.indexOf(place)]?.unit);
    const units = new Map<string, Unit | undefined>();
    const unitOf = (spelling: string): Unit | undefined => {
      if (!units.has(spelling)) units.set(spelling, ofKind(unitNamed(spelling)));
      return units.get(spelling);
    };
    return (row) => {
      const cell = text(row);
      if (cell === '') return null;
      const [, figure = cell, suffix = ''] = WITH_UNIT.exec(cell) ?? [];
      const value = suffix && !unitOf(suffix) ? NaN : parseNumber(figure, decimalMark);
      if (Number.isNaN(value)) throw this.unreadable(place, row, 'a number');
      if (!value) return value;
      const spelling = suffix || unitText(row);
      const metres = kind === 'distance' && METRES_IN.get(spelling);
      if (metres) return value * metres;
      return toStored(value, unitOf(spelling) ?? headingUnit ?? this.ask(kind, String(value)));
    };
  }

  moment(place: Place): Column<Moment> {
    const read = this.momentIfAny(place);
    return (row) => {
      const moment = read(row);
      if (!moment) throw this.unreadable(place, row, 'a date');
      return moment;
    };
  }

  momentIfAny(place: Place): Column<Moment | null> {
    const text = this.text(place);
    const read = dateReader(
      () => this.rows.map(text),
      (example) => this.ask('dateOrder', example),
    );
    return (row) => read(text(row));
  }

  private unreadable(place: Place, row: Row, wanted: string): RowProblem {
    const label = this.header[this.indexOf(place)]?.label ?? 'A cell';
    const text = this.text(place)(row);
    return new RowProblem(
      text ? `${label} is ${quote(text)}, which is not ${wanted}.` : `${label} is blank.`,
    );
  }

  /** The column's own evidence first, then the rest of the file's, then the separator's. */
  private decimalMarkOf(text: Column<string>): DecimalMark {
    const otherCells = this.rows.slice(0, ROWS_TO_FIND_MARK).flatMap((row) => row.cells);
    const proof = this.rows.map(text).find(decimalMarkIn) ?? otherCells.find(decimalMarkIn) ?? '';
    return decimalMarkIn(proof) ?? (this.delimiter === ';' ? ',' : '.');
  }
}
