import { sortBy, unique } from 'remeda';
import { addDays, dateOfDayNumber, dayNumber } from '../calendar';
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
import type { Move } from './moves';
import { busynessFor, type Session } from './sessions';

const MOST_MOVES = 3;

/** A workout on the search's board, where its day is changed in place. */
interface Piece {
  session: Session;
  day: number;
  /** Where else it may go, the likeliest first. Empty for one that stays. */
  targets: number[];
  /** The hints that do not show now, and that moving it could raise. */
  mustAvoid: Rule[];
}

/** A hint that some arrangement of the week could raise. */
interface Rule {
  id: string;
  /** The movable pieces that can change whether it holds. */
  pieces: Piece[];
  holds: () => boolean;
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
  }));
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

/** A run that jumps in every arrangement, or in none, needs no rule. */
function jumpRules(pieces: readonly Piece[], firstDay: IsoDate): Rule[] {
  const runs = pieces.filter(({ session }) => session.runM > 0);
  const fixedRuns = runs.filter((run) => !isMovable(run)).map(({ session }) => session);
  const from = dayNumber(firstDay);
  return runs
    .filter(({ session }) => session.isPlanned && session.day >= from)
    .flatMap((run) => {
      const isJumpAfter = (longestM: number): boolean => run.session.runM > farthestAfter(longestM);
      const fixedLongest = new Map(
        [run.day, ...run.targets].map((day) => [day, longestRunBefore(day, fixedRuns)]),
      );
      const baselines = [...fixedLongest.values()];
      if (baselines.every((longestM) => longestM > 0 && !isJumpAfter(longestM))) return [];
      // A much shorter run matters only where it could be the only one before this.
      const others = runs.filter(
        (other) =>
          other !== run && isMovable(other) && (baselines.includes(0) || !isJumpAfter(other.session.runM)),
      );
      if (others.length === 0 && baselines.every(isJumpAfter)) return [];
      const holds = (): boolean => {
        let longestM = fixedLongest.get(run.day) ?? 0;
        for (const { day, session } of others) {
          if (session.runM > longestM && isInJumpWindow(day, run.day)) longestM = session.runM;
        }
        return isJumpAfter(longestM);
      };
      return { id: longRunJumpId(run.session), pieces: [run, ...others].filter(isMovable), holds };
    });
}

/**
 * The fewest moves, three at most, that clear the most hints and add none, in this week or a later one.
 *
 * The answer equals that of trying every three moves, but few are tried. A move that raises a hint must be
 * followed by one that can undo it; any other move must touch a hint that is left; and a branch is dropped
 * once it cannot beat the best so far.
 */
export function tidyWeek(sessions: readonly Session[], options: TidyOptions): Move[] {
  const pieces = piecesOf(sessions, options);
  const rules = [...crowdingRules(pieces), ...jumpRules(pieces, options.firstDay)];
  const toClear = rules.filter((rule) => options.hintIds.has(rule.id) && rule.holds());
  for (const rule of rules.filter((each) => !each.holds())) {
    for (const piece of rule.pieces) piece.mustAvoid.push(rule);
  }
  const movable = pieces.filter(isMovable);
  const moved: Piece[] = [];
  let best: { left: number; moves: Move[] } = { left: toClear.length, moves: [] };

  const addedHint = (): Rule | undefined => {
    for (const piece of moved) for (const rule of piece.mustAvoid) if (rule.holds()) return rule;
    return undefined;
  };

  const search = (movesLeft: number, passedOver: readonly Piece[]): void => {
    const added = addedHint();
    if (added && movesLeft === 0) return;
    const left = toClear.filter((rule) => rule.holds());
    if (!added && left.length < best.left) best = { left: left.length, moves: moved.map(moveOf) };
    if (movesLeft === 0) return;

    const free = movable.filter((piece) => !moved.includes(piece) && !passedOver.includes(piece));
    const reach = free.map((piece) => left.filter((rule) => rule.pieces.includes(piece)).length);
    const laterReach = (movesLeft - 1) * Math.max(0, ...reach);
    // Once every move of a piece is explored, its siblings need not move it: that is the same set reordered.
    const explored = [...passedOver];
    free.forEach((piece, index) => {
      const clearsAtMost = reach[index] ?? 0;
      if (added ? !added.pieces.includes(piece) : clearsAtMost === 0) return;
      moved.push(piece);
      for (const day of piece.targets) {
        if (Math.max(0, left.length - clearsAtMost - laterReach) >= best.left) break;
        piece.day = day;
        search(movesLeft - 1, explored);
      }
      piece.day = piece.session.day;
      moved.pop();
      explored.push(piece);
    });
  };

  for (let moves = 1; moves <= MOST_MOVES; moves++) search(moves, []);
  return best.moves;
}

function moveOf({ session: { id, name, date }, day }: Piece): Move {
  return { id, name, date, to: dateOfDayNumber(day) };
}
