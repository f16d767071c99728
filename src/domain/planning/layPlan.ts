import { clamp, sortBy } from 'remeda';
import { addDays, dateInWeek, dayNumber } from '../calendar';
import type { IsoDate, LaidPlan, Workout } from '../model';
import { sportsOf, type Athlete } from './athlete';
import { farthestAfter, longestRunBefore } from './hints';
import { arrangeDays, type ArrangedDay } from './planDays';
import type { TrainingPlan } from './planFormat';
import { runningIn, withRunningUpTo, workoutOf, type WeekOfPlan } from './planWorkout';
import { RACE_CATEGORY_ID } from './races';
import type { PlannedWeek, PlanningTools } from './repeat';

/** Beyond these, a plan would no longer be the one that was written. */
const SCALES = { min: 0.3, max: 1.5 };
/** A runner can walk and a rider can coast, but a swimmer cannot, so swims start smaller. */
const SWIM_SCALES = { ...SCALES, min: 0.125 };
/** By this share of a plan with a race, everyone has met the distances that the race asks for. */
const SCALES_MEET_AT = 0.6;
/** No run of an easy week or a taper is more than this share of the longest before it. */
const EASED_SHARE = 0.85;

export interface PlanChoices {
  weekdays: readonly number[];
  anchor: { kind: 'start' | 'race'; date: IsoDate };
  athlete: Athlete;
}

export interface PlanLayout {
  startDate: IsoDate;
  weeks: PlannedWeek[];
  /** How many opening weeks there was no time for before the race. */
  weeksLeftOut: number;
  race: Workout | null;
  /** The longest run that there is time to build up to, when the race is more than a step beyond it. */
  fallsShortAtM: number | null;
}

export function problemWithAnchor({ kind, date }: PlanChoices['anchor'], today: IsoDate): string | null {
  return kind === 'race' && date < addDays(today, 14) ? 'Choose a race at least two weeks away.' : null;
}

function weekOf(plan: TrainingPlan, index: number, { longest, oneRepMaxKg }: Athlete): WeekOfPlan {
  const phase = plan.phases[index] ?? 'base';
  let weeksIntoPhase = 0;
  while (plan.phases[index - weeksIntoPhase - 1] === phase) weeksIntoPhase += 1;
  const met = plan.race ? Math.min(1, index / (plan.phases.length * SCALES_MEET_AT)) : 0;
  const scales: Record<string, number> = {};
  for (const sport of sportsOf(plan)) {
    const written = plan.writtenFor[sport] ?? 1;
    const own = clamp((longest[sport] ?? written) / written, sport === 'swimming' ? SWIM_SCALES : SCALES);
    scales[sport] = own + (1 - own) * met;
  }
  return { index, phase, weeksIntoPhase, scales, oneRepMaxKg };
}

/** From a start date, the race takes the place of the last week's long day. */
function datesOf(
  plan: TrainingPlan,
  days: readonly ArrangedDay[],
  { kind, date }: PlanChoices['anchor'],
): { firstDay: IsoDate; raceDate: IsoDate | null } {
  const length = plan.phases.length * 7;
  if (kind === 'race') return { firstDay: addDays(date, 1 - length), raceDate: date };
  const longDay = plan.race && days.find(({ role }) => role === 'long');
  return {
    firstDay: date,
    raceDate: longDay ? dateInWeek(addDays(date, length - 7), longDay.weekday) : null,
  };
}

/**
 * The plan as dated workouts. No run but the race goes more than a step beyond those of the weeks before it,
 * so a plan that is joined late, or by a newer runner, builds only as fast as the hints allow.
 */
export function layPlan(
  plan: TrainingPlan,
  choices: PlanChoices,
  today: IsoDate,
  tools: PlanningTools,
): PlanLayout {
  const days = arrangeDays(plan, choices.weekdays);
  const { firstDay, raceDate } = datesOf(plan, days, choices.anchor);
  const startDate = choices.anchor.kind === 'race' && firstDay < today ? today : firstDay;
  // The eve of a race is a rest day.
  const isTrainingDay = (date: IsoDate): boolean =>
    date >= startDate && (!raceDate || date < addDays(raceDate, -1));
  const runs = [{ day: dayNumber(startDate) - 1, runM: choices.athlete.longest.running }];
  const longestBefore = (date: IsoDate): number => longestRunBefore(dayNumber(date), runs);

  const weeks = plan.phases.map((phase, index): PlannedWeek => {
    const week = weekOf(plan, index, choices.athlete);
    const weekStart = addDays(firstDay, index * 7);
    const workouts = days.flatMap(({ weekday, sessions }) => {
      const date = dateInWeek(weekStart, weekday);
      if (!isTrainingDay(date)) return [];
      const isEased = phase === 'easy' || phase === 'taper';
      const farthestM = isEased ? longestBefore(date) * EASED_SHARE : farthestAfter(longestBefore(date));
      return sessions
        .flatMap((session) => workoutOf(session, date, week, tools) ?? [])
        .map((workout) => withRunningUpTo(workout, farthestM, tools));
    });
    runs.push(
      ...workouts.map((workout) => ({ day: dayNumber(workout.date), runM: runningIn(workout, tools) })),
    );
    return { firstDay: weekStart, isEasy: phase === 'easy', workouts: sortBy(workouts, ({ date }) => date) };
  });

  const raceWeek = { ...weekOf(plan, plan.phases.length - 1, choices.athlete), scales: null };
  const written = plan.race && raceDate ? workoutOf(plan.race, raceDate, raceWeek, tools) : null;
  const race: Workout | null = written && {
    ...written,
    categoryId: RACE_CATEGORY_ID,
    ...(choices.anchor.kind === 'race' && { pinned: true }),
  };
  if (race) weeks.at(-1)?.workouts.push(race);
  const isShort = race && runningIn(race, tools) > farthestAfter(longestBefore(race.date));
  const weeksLeftOut = weeks.filter((week) => addDays(week.firstDay, 6) < startDate).length;
  return {
    startDate,
    weeks: weeks.slice(weeksLeftOut),
    weeksLeftOut,
    race,
    fallsShortAtM: isShort ? longestBefore(race.date) : null,
  };
}

/** What is stored of a plan beside its workouts. */
export function recordOf(
  { name }: TrainingPlan,
  { athlete }: PlanChoices,
  { startDate, race }: PlanLayout,
): Omit<LaidPlan, 'id'> {
  return { name, startDate, longestRunM: athlete.longest.running, ...(race?.pinned && { raceId: race.id }) };
}
