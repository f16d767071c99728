import { partition, sortBy, unique } from 'remeda';
import { addDays, dayNumber } from '../calendar';
import type { IsoDate } from '../model';
import {
  canCrowd,
  crowdedLegsId,
  farthestAfter,
  isInJumpWindow,
  isTooClose,
  longestRunBefore,
  longRunJumpId,
} from './hints';
import { busynessFor, type Session } from './sessions';

/** A workout on the search's board, where its day is changed in place. */
export interface Piece {
  session: Session;
  day: number;
  /** Where else it may go, the likeliest first. Empty for one that stays. */
  targets: number[];
  /** The rules that do not hold now, and that moving it could raise. */
  mustAvoid: Rule[];
  /** The hints that moving it could clear. */
  mayClear: Rule[];
  /** The search has moved it, or has tried all that comes of moving it. */
  isSettled: boolean;
}

/** Something wrong that an arrangement of the week could have. */
export interface Rule {
  /** Of the hint that it stands for, if any. */
  id?: string;
  /** The movable pieces that can change whether it holds. */
  pieces: Piece[];
  holds: () => boolean;
  /** While it holds: pieces of which one must move to undo it, where that is known of fewer than all. */
  remedies?: () => Piece[];
}

export interface TidyOptions {
  firstDay: IsoDate;
  today: IsoDate;
  /** The hints to clear. Any other that shows now may stay. */
  hintIds: ReadonlySet<string>;
}

const isMovable = (piece: Piece): boolean => piece.targets.length > 0;

/** Only days that already hold a workout are targets, so rest days stay free. */
function piecesOf(sessions: readonly Session[], { firstDay, today }: TidyOptions): Piece[] {
  const lastDay = addDays(firstDay, 6);
  const isOpen = ({ date }: Session): boolean => date >= firstDay && date >= today && date <= lastDay;
  const open = sessions.filter((session) => isOpen(session) && !session.isStated);
  const targetsFor = (session: Session): number[] =>
    sortBy(
      unique(open.map(({ day }) => day)).filter((day) => day !== session.day),
      (day) =>
        busynessFor(
          session,
          open.filter((other) => other.day === day),
        ),
      (day) => Math.abs(day - session.day),
    );
  // Lifting comes first, and so moves first: a long run is more often tied to its day.
  return sortBy(sessions, ({ heavyLegs }) => !heavyLegs).map((session) => ({
    session,
    day: session.day,
    targets: session.isPlanned && !session.isPinned && isOpen(session) ? targetsFor(session) : [],
    mustAvoid: [],
    mayClear: [],
    isSettled: false,
  }));
}

/** Any two that are apart stay apart, so that a move neither doubles a hard day nor makes a hint worse. */
function overloadRules(demanding: readonly Piece[]): Rule[] {
  return demanding.flatMap((first, index) =>
    demanding.slice(index + 1).map((second) => ({
      pieces: [first, second].filter(isMovable),
      holds: () => first.day === second.day,
    })),
  );
}

function crowdingRules(pieces: readonly Piece[]): Rule[] {
  return pieces
    .filter(({ session }) => session.heavyLegs)
    .flatMap((legs) =>
      pieces
        .filter((other) => canCrowd(legs.session, other.session))
        .map((other) => ({
          id: crowdedLegsId(legs.session, other.session),
          pieces: [legs, other].filter(isMovable),
          holds: () => isTooClose(legs.day, other.day),
        })),
    );
}

/** Null for a run that jumps in every arrangement, or in none. */
function jumpRule(run: Piece, movableRuns: readonly Piece[], fixedRuns: readonly Session[]): Rule | null {
  const isJumpAfter = (longestM: number): boolean => run.session.runM > farthestAfter(longestM);
  const fixedLongest = new Map(
    [run.day, ...run.targets].map((day) => [day, longestRunBefore(day, fixedRuns)]),
  );
  const baselines = [...fixedLongest.values()];
  if (baselines.every((longestM) => longestM > 0 && !isJumpAfter(longestM))) return null;
  const [shorter, longEnough] = partition(
    movableRuns.filter((other) => other !== run),
    ({ session }) => isJumpAfter(session.runM),
  );
  if (longEnough.length === 0 && baselines.every(isJumpAfter)) return null;

  const isBefore = ({ day }: Piece): boolean => isInJumpWindow(day, run.day);
  const main = [run, ...longEnough].filter(isMovable);
  const baseline = (): number => fixedLongest.get(run.day) ?? 0;
  return {
    id: longRunJumpId(run.session),
    // A much shorter run matters only where it could be the only one before this.
    pieces: baselines.includes(0) ? [...main, ...shorter] : main,
    holds: () =>
      !longEnough.some(isBefore) && (baseline() > 0 ? isJumpAfter(baseline()) : shorter.some(isBefore)),
    remedies() {
      // The shorter runs help only by all leaving, so one can stand for them.
      const before = baseline() > 0 ? [] : shorter.filter(isBefore);
      return before.some(({ isSettled }) => isSettled) ? main : main.concat(before.slice(0, 1));
    },
  };
}

function jumpRules(pieces: readonly Piece[], firstDay: IsoDate): Rule[] {
  const runs = pieces.filter(({ session }) => session.runM > 0);
  const [movable, fixed] = partition(runs, isMovable);
  const fixedRuns = fixed.map(({ session }) => session);
  const from = dayNumber(firstDay);
  return runs
    .filter(({ session }) => session.isPlanned && session.day >= from)
    .flatMap((run) => jumpRule(run, movable, fixedRuns) ?? []);
}

/** The workouts that can move, each with the rules that it has a part in. */
export function boardOf(sessions: readonly Session[], options: TidyOptions): Piece[] {
  const pieces = piecesOf(sessions, options);
  const demanding = pieces.filter(({ session }) => session.heavyLegs || session.demand !== null);
  const rules = [
    ...overloadRules(demanding),
    ...crowdingRules(demanding),
    ...jumpRules(pieces, options.firstDay),
  ];
  for (const rule of rules) {
    if (!rule.holds()) for (const piece of rule.pieces) piece.mustAvoid.push(rule);
    else if (rule.id && options.hintIds.has(rule.id))
      for (const piece of rule.pieces) piece.mayClear.push(rule);
  }
  return pieces.filter(isMovable);
}
