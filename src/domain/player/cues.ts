import type { Entry, PlayerState } from '../model';
import { formatDuration } from '../duration';
import { endOf } from './clock';
import { currentStep, phaseAfter } from './phases';
import type { PlayRules } from './programme';

/** iOS holds 64 notifications for an app. The rest are scheduled as these pass, which takes an open app. */
const MOST_CUES = 60;
const OPEN_THE_APP = 'Open the app to keep the alerts coming.';

export interface PlayerCue {
  id: string;
  at: number;
  title: string;
  body: string;
}

function announce(
  ended: PlayerState,
  next: PlayerState | null,
  entries: readonly Entry[],
  { exerciseOf }: PlayRules,
): Pick<PlayerCue, 'title' | 'body'> {
  const step = currentStep(next ?? ended, entries);
  const name = step ? exerciseOf(step.entry.exerciseId).name : '';
  if (!next) {
    return ended.phase === 'work'
      ? { title: 'Time', body: `${name} is done` }
      : { title: 'Rest over', body: `Next set: ${name}` };
  }
  const length = next.seconds === null ? null : formatDuration(next.seconds);
  return next.phase === 'work'
    ? { title: name, body: length ? `Go for ${length}` : 'Go. The stopwatch is running.' }
    : { title: `Rest ${length}`, body: `Next set: ${name}` };
}

/** One cue for each phase that will end by itself, up to the first that waits for a tap. */
export function cuesOf(player: PlayerState, entries: readonly Entry[], rules: PlayRules): PlayerCue[] {
  const cues: PlayerCue[] = [];
  let current: PlayerState | null = player;
  while (current && cues.length < MOST_CUES) {
    const at = endOf(current);
    if (at === null) break;
    const next = phaseAfter(current, entries, at, rules);
    const { title, body } = announce(current, next, entries, rules);
    const runsOut = cues.length === MOST_CUES - 1 && next !== null && endOf(next) !== null;
    cues.push({ id: `player-${at}`, at, title, body: runsOut ? OPEN_THE_APP : body });
    current = next;
  }
  return cues;
}
