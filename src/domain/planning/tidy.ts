import { sortBy, unique } from 'remeda';
import { dateOfDayNumber } from '../calendar';
import type { Move } from './moves';
import type { Session } from './sessions';
import { boardOf, type Piece, type Rule, type TidyOptions } from './tidyBoard';

const MOST_MOVES = 3;

function moveOf({ session: { id, name, date }, day }: Piece): Move {
  return { id, name, date, to: dateOfDayNumber(day) };
}

function hintsOn({ mayClear }: Piece): number {
  let count = 0;
  for (const rule of mayClear) if (rule.holds()) count += 1;
  return count;
}

function remediesFor(rule: Rule): Piece[] {
  return (rule.remedies?.() ?? rule.pieces).filter(({ isSettled }) => !isSettled);
}

/** No more hints than this can be cleared by so many moves. The pieces with the most come first. */
function mostClearedBy(moves: number, pieces: readonly Piece[]): number {
  let most = 0;
  for (let index = 0, piece; moves > 0 && (piece = pieces[index]); index += 1) {
    if (piece.isSettled) continue;
    most += piece.mayClear.length;
    moves -= 1;
  }
  return most;
}

/** The rules that are raised once the piece has moved, or null if the moves that are left cannot undo them. */
function raisedAfter(piece: Piece, elsewhere: readonly Rule[], movesLeft: number): Rule[] | null {
  const raised: Rule[] = [];
  const mustMove: Piece[] = [];
  for (const rule of elsewhere.length > 0 ? elsewhere.concat(piece.mustAvoid) : piece.mustAvoid) {
    if (!rule.holds()) continue;
    if (movesLeft === 0) return null;
    const [free, another] = remediesFor(rule);
    if (!free) return null;
    if (!another && !mustMove.includes(free) && mustMove.push(free) > movesLeft) return null;
    // The search undoes the first, and has fewest choices with one that only a single piece can undo.
    if (another) raised.push(rule);
    else raised.unshift(rule);
  }
  return raised;
}

/**
 * The fewest moves, three at most, that clear the most hints. They add none, in this week or a later one, and
 * put no heavy, hard or long workout on the day of another.
 *
 * The answer equals that of trying every three moves, but few are tried. A move that raises a rule must be
 * followed by one that can undo it; any other move must be able to clear a hint that is left; and a branch is dropped
 * once it cannot beat the best so far.
 */
export function tidyWeek(sessions: readonly Session[], options: TidyOptions): Move[] {
  const pieces = sortBy(boardOf(sessions, options), [({ mayClear }) => mayClear.length, 'desc']);
  const hints = unique(pieces.flatMap(({ mayClear }) => mayClear));
  const moved: Piece[] = [];
  let best: { cleared: number; moves: Move[] } = { cleared: 0, moves: [] };

  function tryMoving(piece: Piece, cleared: number, raised: readonly Rule[], movesLeft: number): void {
    const clearedAtMost = cleared + hintsOn(piece);
    const clearedLater = mostClearedBy(movesLeft, pieces);
    const elsewhere = raised.filter((rule) => !rule.pieces.includes(piece));
    moved.push(piece);
    for (const day of piece.targets) {
      if (Math.min(hints.length, clearedAtMost + clearedLater) <= best.cleared) break;
      piece.day = day;
      const clearedNow = clearedAtMost - hintsOn(piece);
      const raisedNow = clearedNow + clearedLater > best.cleared && raisedAfter(piece, elsewhere, movesLeft);
      if (raisedNow) search(clearedNow, raisedNow, movesLeft);
    }
    piece.day = piece.session.day;
    moved.pop();
  }

  function search(cleared: number, raised: readonly Rule[], movesLeft: number): void {
    const [toUndo] = raised;
    if (!toUndo && cleared > best.cleared) best = { cleared, moves: moved.map(moveOf) };
    if (movesLeft === 0) return;
    const useful = (toUndo ? [toUndo] : hints.filter((rule) => rule.holds())).flatMap(remediesFor);
    const candidates = pieces.filter((piece) => useful.includes(piece));
    // Once every move of a piece is explored, its siblings need not move it: that is the same set reordered.
    for (const piece of candidates) {
      piece.isSettled = true;
      tryMoving(piece, cleared, raised, movesLeft - 1);
    }
    for (const piece of candidates) piece.isSettled = false;
  }

  for (let moves = 1; moves <= MOST_MOVES; moves++) search(0, [], moves);
  return sortBy(best.moves, ({ date }) => date);
}
