import { sumBy } from 'remeda';
import type { ImportedWorkout } from '@/domain/transfer/imported';
import { parseIsoMoment, startOf } from '../dates';
import { Refusal } from '../limits';
import { elementsAt, numberIn, textAt, type XmlElement } from '../xml';
import { activityEntry, climbOver, lap, meanHeartRate } from './activity';

function readActivity(activity: XmlElement): ImportedWorkout {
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
  const points = elementsAt(activity, 'lap', 'track', 'trackpoint');
  const sets = laps.map(({ metres, seconds }) => lap(metres, seconds));
  return {
    name: '',
    start: startOf(start, 'utc'),
    durationSec: sumBy(laps, ({ seconds }) => seconds ?? 0),
    notes: textAt(activity, 'notes'),
    avgHeartRate:
      meanHeartRate(laps) ??
      meanHeartRate(points.map((point) => ({ bpm: numberIn(textAt(point, 'heartratebpm', 'value')) }))),
    climbM: climbOver(points.map((point) => numberIn(textAt(point, 'altitudemeters')))),
    entries: [activityEntry(activity.attributes.Sport ?? '', sets)],
  };
}

export function readTcx(database: XmlElement): ImportedWorkout[] {
  const activities = [
    ...elementsAt(database, 'activities', 'activity'),
    ...elementsAt(database, 'activities', 'multisportsession', 'firstsport', 'activity'),
    ...elementsAt(database, 'activities', 'multisportsession', 'nextsport', 'activity'),
  ];
  if (activities.length === 0 && elementsAt(database, 'courses').length > 0) {
    throw new Refusal('This TCX file is a planned course, not a workout.');
  }
  return activities.map(readActivity);
}
