import { sumBy } from 'remeda';
import type { ImportedWorkout } from '@/domain/transfer/imported';
import { parseIsoMoment, startOf } from '../dates';
import type { Job } from '../job';
import { Refusal } from '../limits';
import { elementsAt, numberIn, parseRecording, textAt, type XmlElement } from '../xml';
import { activityEntry, climbOver, lap, meanHeartRate } from './activity';

interface Point {
  bpm?: number;
  altitude?: number;
}

function pointOf(element: XmlElement): Point {
  return {
    bpm: numberIn(textAt(element, 'heartratebpm', 'value')),
    altitude: numberIn(textAt(element, 'altitudemeters')),
  };
}

function readActivity(activity: XmlElement, points: readonly Point[]): ImportedWorkout {
  const lapElements = elementsAt(activity, 'lap');
  const start =
    parseIsoMoment(textAt(activity, 'id')) ??
    parseIsoMoment(lapElements[0]?.attributes.StartTime?.trim() ?? '');
  if (!start) throw new Refusal('An activity in this TCX file has no start time.');
  const laps = lapElements.map((element) => ({
    metres: numberIn(textAt(element, 'distancemeters')),
    seconds: numberIn(textAt(element, 'totaltimeseconds')),
    bpm: numberIn(textAt(element, 'averageheartratebpm', 'value')),
  }));
  const sets = laps.map(({ metres, seconds }) => lap(metres, seconds));
  return {
    name: '',
    start: startOf(start, 'utc'),
    durationSec: sumBy(laps, ({ seconds }) => seconds ?? 0),
    notes: textAt(activity, 'notes'),
    avgHeartRate: meanHeartRate(laps) ?? meanHeartRate(points),
    climbM: climbOver(points.map(({ altitude }) => altitude)),
    entries: [activityEntry(activity.attributes.Sport ?? '', sets)],
  };
}

export async function readTcx(text: string, job: Job): Promise<ImportedWorkout[]> {
  const names = { root: 'trainingcenterdatabase', point: 'trackpoint' };
  const { root: database, pointsIn } = await parseRecording(text, names, pointOf, job);
  const activities = [
    ...elementsAt(database, 'activities', 'activity'),
    ...elementsAt(database, 'activities', 'multisportsession', 'firstsport', 'activity'),
    ...elementsAt(database, 'activities', 'multisportsession', 'nextsport', 'activity'),
  ];
  if (activities.length === 0 && elementsAt(database, 'courses').length > 0) {
    throw new Refusal('This TCX file is a planned course, not a workout.');
  }
  return activities.map((activity) =>
    readActivity(activity, elementsAt(activity, 'lap', 'track').flatMap(pointsIn)),
  );
}
