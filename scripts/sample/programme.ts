/** One athlete's week, with today's loads and paces. Earlier weeks are scaled down from it. */

export interface Lift {
  exerciseId: string;
  sets: number;
  reps: number;
  /** Absent for bodyweight. */
  kg?: number;
  warmUp?: true;
}

export interface Effort {
  exerciseId: string;
  sets: number;
  seconds: number;
  /** Absent for a hold. */
  metres?: number;
}

export interface Session {
  name: string;
  typeId: string;
  categoryId: string;
  /** Days after Monday. */
  day: number;
  effort: number;
  heartRate?: number;
  climbM?: number;
  exercises: (Lift | Effort)[];
  notes: string[];
}

const lift = (exerciseId: string, sets: number, reps: number, kg?: number): Lift => ({
  exerciseId,
  sets,
  reps,
  kg,
});
const mainLift = (exerciseId: string, kg: number): Lift => ({ ...lift(exerciseId, 5, 5, kg), warmUp: true });
const hold = (exerciseId: string, sets: number, seconds: number): Effort => ({ exerciseId, sets, seconds });
const cover = (exerciseId: string, sets: number, metres: number, seconds: number): Effort => ({
  exerciseId,
  sets,
  metres,
  seconds,
});

export const WEEK: Session[] = [
  {
    name: 'Upper body',
    typeId: 'strength',
    categoryId: 'upper-body',
    day: 0,
    effort: 7,
    exercises: [
      mainLift('bench-press', 80),
      lift('barbell-row', 4, 8, 70),
      lift('overhead-press', 4, 6, 50),
      lift('pull-up', 4, 8),
      lift('dumbbell-curl', 3, 12, 15),
      lift('face-pull', 4, 15, 25),
    ],
    notes: [
      'Bench moved well with a narrower grip.',
      'Left shoulder tight on the press.',
      'Busy gym, short rests.',
    ],
  },
  {
    name: 'Easy run',
    typeId: 'running',
    categoryId: 'endurance',
    day: 1,
    effort: 3,
    heartRate: 138,
    climbM: 45,
    exercises: [cover('easy-run', 1, 8000, 2700)],
    notes: ['River loop, light rain.', 'Heavy legs for the first 2 km.', 'New shoes.'],
  },
  {
    name: 'Hip flow',
    typeId: 'yoga',
    categoryId: 'flexibility',
    day: 1,
    effort: 2,
    exercises: [
      hold('sun-salutation-a', 1, 300),
      hold('downward-dog', 2, 60),
      hold('low-lunge', 2, 60),
      hold('lizard-pose', 2, 60),
      hold('pigeon-pose', 2, 90),
      hold('savasana', 1, 240),
    ],
    notes: ['Right hip is loosening.', 'Before bed.'],
  },
  {
    name: 'Leg day',
    typeId: 'strength',
    categoryId: 'legs',
    day: 2,
    effort: 8,
    exercises: [
      mainLift('squat', 102.5),
      lift('romanian-deadlift', 4, 8, 90),
      lift('leg-press', 4, 10, 180),
      lift('walking-lunge', 3, 12, 20),
      lift('standing-calf-raise', 4, 12, 60),
      lift('hanging-leg-raise', 4, 10),
    ],
    notes: ['Belt on the last two squat sets.', 'Knee felt fine at depth.', 'Slept badly, kept it steady.'],
  },
  {
    name: 'Swim drills',
    typeId: 'swimming',
    categoryId: 'technique',
    day: 2,
    effort: 4,
    exercises: [
      cover('freestyle', 8, 100, 115),
      cover('catch-up-drill', 6, 50, 70),
      cover('kick-set', 8, 50, 80),
    ],
    notes: ['Breathing on both sides at last.', 'Shared the lane with a club.'],
  },
  {
    name: '6 × 800',
    typeId: 'running',
    categoryId: 'speed',
    day: 3,
    effort: 8,
    heartRate: 163,
    exercises: [
      cover('warm-up-jog', 1, 2000, 720),
      cover('track-repeats', 6, 800, 192),
      cover('cool-down-jog', 1, 1500, 560),
    ],
    notes: ['Windy on the back straight.', 'Even splits throughout.'],
  },
  {
    name: 'Full body',
    typeId: 'strength',
    categoryId: 'full-body',
    day: 4,
    effort: 7,
    exercises: [
      mainLift('deadlift', 140),
      lift('incline-dumbbell-bench-press', 4, 10, 27.5),
      lift('lat-pulldown', 4, 10, 65),
      lift('bulgarian-split-squat', 4, 8, 20),
      lift('kettlebell-swing', 4, 15, 25),
      hold('plank', 3, 60),
    ],
    notes: ['Hook grip held to the end.', 'Lower back a little tired from the track.'],
  },
  {
    name: 'Long ride',
    typeId: 'cycling',
    categoryId: 'endurance',
    day: 5,
    effort: 5,
    heartRate: 131,
    climbM: 620,
    exercises: [cover('long-ride', 1, 60_000, 7900)],
    notes: ['Coffee stop at the lake.', 'Headwind all the way home.', 'Puncture at 40 km.'],
  },
  {
    name: 'Long run',
    typeId: 'running',
    categoryId: 'endurance',
    day: 6,
    effort: 6,
    heartRate: 146,
    climbM: 180,
    exercises: [cover('long-run', 1, 16_000, 5500)],
    notes: ['One gel at 10 km.', 'Forest trails, muddy.', 'Finished faster than I started.'],
  },
];

/** What fills a workout up to a given number of sets. */
export const ACCESSORIES: Lift[] = [
  lift('push-up', 4, 15),
  lift('goblet-squat', 4, 10, 25),
  lift('dumbbell-row', 4, 10, 30),
  lift('lateral-raise', 4, 12, 10),
  lift('cable-crunch', 4, 12, 35),
  lift('back-extension', 4, 12),
];
