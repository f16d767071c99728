import { builtInExercises } from '../library/builtIn';
import { sportNamed } from './sports';
import { resolveStart, zoneNamed } from './zone';

test.each(
  Object.entries({
    run: 'Run,Lauf,Course à pied,Hardloopsessie,Corrida,Löpning,Забег,ランニング',
    'treadmill-run': 'Treadmill Running,Laufbandtraining,Løb på løbebånd',
    'treadmill-walk': 'Marche sur tapis',
    'stair-machine': 'Traplopen,Wchodzenie po schodach',
    'stand-up-paddle': 'Surf de remo,Stand Up Padel',
    'ski-touring': 'Esquí de montaña,Sci alpinismo',
    tennis: 'tennis_v2',
    'trail-run': 'Trail Run,Corrida em trilha,Terränglöpning',
    ride: 'Biking,Radfahrt,Sortie à vélo,Randonnée à vélo,Fietsrit,Jazda na rowerze,Paseo en bicicleta,Excursión en bicicleta,Excursion à vélo,Passeggiata in bici,骑行',
    'indoor-ride': 'Virtual Ride,Virtuelle Radfahrt',
    'mountain-bike-ride': 'Mountain Biking',
    'gravel-ride': 'Gravel Ride',
    'e-bike-ride': 'E-Bike Ride',
    swim: 'Pool Swim,Natação,Zwemmen,Плавание',
    'open-water-swim': 'Open Water Swimming,Freiwasserschwimmen,open_water_swimming,Openwaterzwemmen',
    walk: 'Walk,Wandeling,Caminata',
    hike: 'Hiking,Wanderung,Randonnée',
    'indoor-row': 'Indoor Rowing,Remo en sala',
    'outdoor-row': 'Rowing,Aviron',
    'cross-country-ski':
      'Nordic Ski,Ski Nordisch,Esquí nórdico,Langlaufen,Skate Skiing,Narciarstwo biegowe,Běh na lyžích,Беговые лыжи,Skidlöpning,Hiihto,Maastohiihto',
    'alpine-ski': 'Alpine Ski,resort_skiing,Skilauf,Alppihiihto',
    'ice-skate': 'Skøyteløp',
    'strength-training': 'Weight Training,Musculation,Krafttraining',
    'other-activity': 'Workout,Cardio,indoor_cardio',
  }),
)('%s is known in other languages', (exerciseId, names) => {
  expect(builtInExercises().map(({ id }) => id)).toContain(exerciseId);
  for (const name of names.split(','))
    expect([name, sportNamed(name)?.exerciseId]).toEqual([name, exerciseId]);
});

test.each([
  'Motorcycling',
  'Motociclismo',
  'Autofahrt',
  'Esquí acuático',
  'Kitesurfen',
  'Multisport',
  'Breathwork',
  'Rollskilauf',
  'Vesihiihto',
  'Rullahiihto',
  'Бег на коньках',
])('%s is not taken for another sport', (name) => {
  expect(sportNamed(name)).toBeUndefined();
});

test.each([
  ['Racket, padel', 'padel'],
  ['Cycling, spin', 'indoor-ride'],
])('a watch’s “%s” is %s', (name, exerciseId) => {
  expect(sportNamed(name)?.exerciseId).toBe(exerciseId);
});

test('a zone decides the date of a UTC time, and the instant of a local one, across a clock change', () => {
  const utcMs = Date.parse('2026-10-24T23:30:00Z');
  expect(resolveStart({ utcMs }, zoneNamed('Europe/Berlin')).date).toBe('2026-10-25');
  expect(resolveStart({ utcMs }, zoneNamed('America/Los_Angeles')).date).toBe('2026-10-24');
  const wallMs = Date.parse('2026-10-25T00:30:00Z');
  expect(resolveStart({ wallMs }, zoneNamed('Europe/Berlin'))).toEqual({
    date: '2026-10-25',
    utcMs: Date.parse('2026-10-24T22:30:00Z'),
  });
});
