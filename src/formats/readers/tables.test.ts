import fc from 'fast-check';
import Papa from 'papaparse';
import { FIT_NOTES, GARMIN, HEVY, read, STRAVA, STRONG } from '@/testing/transferFixtures';

const withHeader = (csv: string, header: string) => csv.replace(/.*/, header);

describe('Strong', () => {
  test('keeps kinds, effort, notes and rest, and takes no rest row for a set', async () => {
    const { workouts, totals, leftOut, questions } = await read(STRONG);
    expect(totals).toMatchObject({ workouts: 2, sets: 4, volumeKg: 1192.5, distanceM: 5200 });
    expect(workouts[0]).toMatchObject({ name: 'Legs, heavy', durationSec: 3900, notes: 'Slept well' });
    expect(workouts[0]!.entries[0]).toMatchObject({
      notes: 'Belt on\nlow bar',
      restSec: 150,
      sets: [{ kind: 'warmup' }, { weightKg: 102.5, reps: 5, effort: 8.5, distanceM: null }],
    });
    expect(leftOut).toEqual([]);
    expect(Object.keys(questions)).toEqual(['weight', 'distance']);
  });

  test('reads lines that a spreadsheet saved as one cell each', async () => {
    const lines = Papa.parse<string[]>(STRONG.trim()).data.map((cells) => [Papa.unparse([cells])]);
    expect((await read(Papa.unparse(lines))).workouts).toEqual((await read(STRONG)).workouts);
  });

  test.each([0x660, 0x6f0])('reads figures in Arabic and Persian digits (%d)', async (zero) => {
    const eastern = STRONG.replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit)));
    expect((await read(eastern)).workouts).toEqual((await read(STRONG)).workouts);
  });

  test('takes the units that the user gives', async () => {
    const { totals } = await read(STRONG, { weight: 'lb', distance: 'mi' });
    expect(totals.volumeKg).toBeCloseTo(540.909);
    expect(totals.distanceM).toBeCloseTo(8368.589);
  });

  test.each([
    'Date,Nom de l’entraînement,Durée,Nom de l’exercice,Ordre de la série,Poids,Réps,Distance,Secondes,Notes,Notes de séance,RPE',
    '日付,ワークアウト名,時間,エクササイズ名,セット順,重量,回数,距離,秒,メモ,ワークアウトメモ,RPE',
  ])('reads a translated header by position: %s', async (header) => {
    const translated = await read(withHeader(STRONG, header).replace('Rest Timer', '休憩タイマー'));
    expect(translated.workouts).toEqual((await read(STRONG)).workouts);
  });

  test.each([
    [
      'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes;Workout Duration',
      'Fecha;Nombre;Ejercicio;Orden;Peso;Unidad;Reps.;RPE;Distancia;Unidad;Segundos;Notas;Notas 2;Duración',
      '2026-03-01 10:00:00;"A";"Curl";1;12,5;kg;8;;;;0;"he said "slow" twice";"";45m',
    ],
    [
      '"Workout #";"Date";"Workout Name";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps";"RPE";"Distance (meters)";"Seconds";"Notes";"Workout Notes"',
      'Nr.;Datum;Name;Dauer (s);Übung;Satz;Gewicht (kg);Wdh.;RPE;Distanz (Meter);Sekunden;Notizen;Notizen 2',
      '"7";"2026-03-01 10:00:00";"A";"2700";"Curl";"1";"12.5";"8";"";"";"";"";""',
    ],
    [
      'Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes',
      'Datum,Namn,Övning,Set,kg,Rep.,km,Sekunder,Anteckningar',
      '2026-03-01 10:00:00,"A","Curl",0,12.5,8,0.0,0,""',
    ],
  ])('asks nothing where the file has its units: %s', async (english, translated, row) => {
    for (const header of [english, translated]) {
      const { totals, questions } = await read(`${header}\n${row}`, { weight: 'lb' });
      expect([totals.volumeKg, questions]).toEqual([100, {}]);
    }
  });

  test('a note that ends in an undoubled quote swallows no row', async () => {
    const { workouts, totals } = await read(
      `Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;Distance;Distance Unit;Seconds;Notes;Workout Notes
2026-03-01 10:00:00;"A";"Box Jump";1;;;5;;;0;"box at 24"";"a ""good"" day"
2026-03-01 10:00:00;"A";"Box Jump";2;;;5;;;0;;`,
    );
    expect(totals.sets).toBe(2);
    expect(workouts[0]).toMatchObject({ notes: 'a "good" day', entries: [{ notes: 'box at 24"' }] });
  });

  test('an exercise that comes back is a new entry, and equal rows are separate sets', async () => {
    const [header, , squat, , bridge] = STRONG.split('\n');
    const { workouts } = await read([header, squat, squat, bridge, squat].join('\n'));
    expect(workouts[0]!.entries.map(({ sets }) => sets.length)).toEqual([2, 1, 1]);
  });
});

test('Hevy: superset 0 is a superset, and a blank weight is no weight', async () => {
  const { workouts, questions } = await read(HEVY);
  const [bench, pullUp] = workouts[0]!.entries;
  expect(workouts[0]!.durationSec).toBe(3000);
  expect(bench!.sets[1]).toMatchObject({ kind: 'failure', effort: 10, durationSec: null });
  expect(bench!.sets[1]!.weightKg).toBeCloseTo(102.058);
  expect(pullUp).toMatchObject({ group: bench!.group, sets: [{ weightKg: null, reps: 8 }] });
  expect([bench!.group?.kind, questions]).toEqual(['superset', {}]);
});

describe('FitNotes', () => {
  test('Android: a day is a workout, named for what was trained', async () => {
    const { workouts, totals } = await read(FIT_NOTES);
    expect(workouts).toMatchObject([{ name: 'Legs, Cardio', start: { date: '2026-12-14' } }]);
    expect(totals).toMatchObject({ volumeKg: 500, distanceM: 8000 });
  });

  test('Android: asks about metres that can only be miles or kilometres', async () => {
    const { totals, questions } = await read(FIT_NOTES.replace('8.0,km', '3.25,m'), { distance: 'mi' });
    expect(questions).toEqual({ distance: '3.25' });
    expect(totals.distanceM).toBeCloseTo(5230.368);
  });

  test('FitNotes 2: takes whichever weight is filled in, and heights in centimetres or inches', async () => {
    const { workouts, questions } = await read(
      `Date,Exercise,Category,Weight (kg),Weight (lbs),Reps,Distance,Distance Unit,Time,Notes,Kind
2026-03-05,Step Up,Legs,20,44.09,5,60,cm,,,wrd
2026-03-05,Step Up,Legs,,50,5,24,in,,,wrd`,
    );
    expect(workouts[0]!.entries[0]!.sets).toMatchObject([
      { weightKg: 20, distanceM: expect.closeTo(0.6) },
      { weightKg: expect.closeTo(22.68), distanceM: expect.closeTo(0.6096, 4) },
    ]);
    expect(questions).toEqual({});
  });

  test('iOS: lists the sets that were not done', async () => {
    const { workouts, leftOut } = await read(
      `Name,StartTime,EndTime,BodyWeight,Exercise,Equipment,Reps,Weight,Time,Distance,Status,IsWarmup,RPE,RIR,Categories,Note
A,2026-02-28T11:00:00Z,2026-02-28T11:45:00Z,"70,0",Chest Fly,Cable,8,"17,5",,,Done,true,,2,Chest,
A,2026-02-28T11:00:00Z,2026-02-28T11:45:00Z,"70,0",Chest Fly,Cable,8,"20,0",,,NotStarted,false,,,Chest,`,
    );
    expect(workouts[0]!.entries).toMatchObject([
      { name: 'Chest Fly (Cable)', sets: [{ weightKg: 17.5, kind: 'warmup', effort: 8 }] },
    ]);
    expect(leftOut).toMatchObject([{ line: 3, cause: 'The set was not done: its status is “NotStarted”.' }]);
  });
});

describe('Strava', () => {
  test('takes the second distance and the moving time, in UTC', async () => {
    expect((await read(STRAVA)).workouts[0]).toMatchObject({
      start: { utcMs: Date.parse('2026-12-18T23:30:00Z') },
      durationSec: 3000,
      avgHeartRate: 151,
      climbM: 84,
      notes: 'Icy',
      entries: [{ name: 'Run', sets: [{ distanceM: 10020.5 }] }],
    });
  });

  test('finds the second distance under a translated header', async () => {
    const { workouts } = await read(
      `Aktivitäts-ID,Datum,Name,Art,Beschreibung,Verstrichene Zeit,Distanz,Pendeln,Ausrüstung,Dateiname,Gewicht,Radgewicht,Verstrichene Zeit,Bewegungszeit,Distanz,Tempo,Schnitt,Höhe
9100000001,"09.12.2026, 15:24:49",Bahnen,Schwimmen,,2000,1.500,false,,,,,2000.0,1800.0,1500.0,,,12.0`,
    );
    expect(workouts[0]).toMatchObject({
      start: { utcMs: Date.parse('2026-12-09T15:24:49Z') },
      climbM: 12,
      entries: [{ sets: [{ distanceM: 1500, durationSec: 1800 }] }],
    });
  });

  test.each([
    [
      'id,date,name,type,description,elapsed_time,distance,commute,gear,filename',
      'Ride,,1468,6075.0,true,,',
      6075,
    ],
    [STRAVA.split(',Filename')[0], 'Ride,,1468,6.07', 6070],
    [STRAVA.split(',Filename')[0], 'Swim,,1468,"1,250"', 1250],
  ])('reads an old layout with one distance: %s', async (header, cells, metres) => {
    const { totals } = await read(`${header}\n9100000001,2018-11-27 19:11:32,Evening,${cells}`);
    expect(totals.distanceM).toBe(metres);
  });
});

describe('Garmin Connect', () => {
  test('tells long distances from short ones, and follows miles with feet', async () => {
    const [run, swim] = (await read(GARMIN, { distance: 'mi', pool: 'yd' })).workouts;
    expect(run!.entries[0]!.sets[0]!.distanceM).toBeCloseTo(16125.627);
    expect(run!.climbM).toBeCloseTo(330.403);
    expect(swim!.entries[0]!.sets[0]).toMatchObject({ distanceM: 1371.6, durationSec: 1930.5 });
  });

  test('keeps an activity whose time is dashes', async () => {
    const { workouts } = await read(
      `${GARMIN.split('\n')[0]}\nRunning,2026-12-19 09:00:00,false,"A","5.10","300","--:--:--","--","--","--"`,
    );
    expect(workouts[0]!.entries[0]!.sets).toMatchObject([{ distanceM: 5100, durationSec: null }]);
  });

  test('lists a row whose columns a stray quote has shifted, and reads one that it has not', async () => {
    const { workouts, leftOut } = await read(
      `${GARMIN.split('\n')[0]}
Running,2026-12-19 09:00:00,false,"10 x 30"","5.10","300","00:30:00","150","170","12"
Running,2026-12-20 09:00:00,false,"30" strides","6.20","300","00:30:00","150","170","12"`,
    );
    expect(workouts).toMatchObject([{ name: '30" strides', entries: [{ sets: [{ distanceM: 6200 }] }] }]);
    expect(leftOut).toMatchObject([{ line: 2, cause: expect.stringContaining('stray quotation mark') }]);
  });

  test('reads a translation with decimal commas, and a sport that it does not know', async () => {
    const { workouts } = await read(
      `Aktivitätstyp,Datum,Favorit,Titel,Distanz,Kalorien,Zeit,Ø Herzfrequenz,Anstieg gesamt
Laufen,2026-12-19 09:00:00,false,"A","3,40","255","00:17:01,5","130","21"
Úszkálás,2026-12-20 09:00:00,false,"B","1.000","240","00:27:47","--","--"`,
    );
    expect(workouts.map(({ entries }) => entries[0]!.sets[0]!.distanceM)).toEqual([3400, 1000]);
    expect(workouts[0]).toMatchObject({ avgHeartRate: 130, climbM: 21 });
  });
});

describe('a translated header', () => {
  const TRANSLATIONS: [string, string][] = [
    ...[
      'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
      'Date,Nom de l’entraînement,Durée,Nom de l’exercice,Ordre de la série,Poids,Réps,Distance,Secondes,Notes,Notes de séance,RPE',
      'Fecha,Nombre del entrenamiento,Duración,Nombre del ejercicio,Orden de la serie,Peso,Reps.,Distancia,Segundos,Notas,Notas del entrenamiento,RPE',
      'Data,Nome do treino,Duração,Nome do exercício,Ordem da série,Peso,Repetições,Distância,Segundos,Notas,Notas do treino,RPE',
      'Data,Nome allenamento,Durata,Nome esercizio,Ordine serie,Peso,Ripetizioni,Distanza,Secondi,Note,Note allenamento,RPE',
      'Datum,Naam training,Duur,Naam oefening,Volgorde set,Gewicht,Herhalingen,Afstand,Seconden,Notities,Trainingsnotities,RPE',
      'Data,Nazwa treningu,Czas trwania,Nazwa ćwiczenia,Kolejność serii,Ciężar,Powtórzenia,Dystans,Sekundy,Notatki,Notatki z treningu,RPE',
      'Дата,Название тренировки,Длительность,Название упражнения,Порядок подходов,Вес,Повторы,Расстояние,Секунды,Заметки,Заметки тренировки,RPE',
      '日付,ワークアウト名,時間,エクササイズ名,セット順,重量,回数,距離,秒,メモ,ワークアウトメモ,RPE',
    ].map((header): [string, string] => [header, STRONG]),
    ...[
      'Aktivitätstyp,Datum,Favorit,Titel,Distanz,Kalorien,Zeit,Ø HF,Max. HF,Positiver Höhenunterschied',
      'Type d’activité,Date,Favori,Titre,Distance,Calories,Durée,Fréquence cardiaque moyenne,Fréquence cardiaque maximale,Ascension totale',
      'Tipo de actividad,Fecha,Favorito,Título,Distancia,Calorías,Tiempo,Frecuencia cardiaca media,FC máxima,Ascenso total',
    ].map((header): [string, string] => [header, GARMIN]),
    ['Datum,Übung,Kategorie,Gewicht,Gewichtseinheit,Wdh.,Distanz,Distanzeinheit,Zeit,Kommentar', FIT_NOTES],
  ];

  test.each(TRANSLATIONS)('is read with its columns in any order: %s', async (header, english) => {
    const rows = Papa.parse<string[]>(withHeader(english, header).trim()).data;
    const places = rows[0]!.map((_, index) => index);
    const { workouts } = await read(english);
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(places, { minLength: places.length }), async (order) => {
        const shuffled = Papa.unparse(rows.map((cells) => order.map((index) => cells[index])));
        expect((await read(shuffled)).workouts).toEqual(workouts);
      }),
      { numRuns: 5, examples: [[places]] },
    );
  });

  test('with weight and reps swapped is not read by position', async () => {
    const { workouts } = await read(
      'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge,Wiederh.,Gewicht,Entfernung,Sekunden,RPE\n' +
        '2026-03-01 10:00:00,A,1h,Curl,1,8,20,0,0,',
    );
    expect(workouts[0]!.entries[0]!.sets).toMatchObject([{ reps: 8, weightKg: 20 }]);
  });

  test('with one word in two headings goes by their order', async () => {
    const header =
      '日付,ワークアウト名,時間,エクササイズ名,セット順,重量,回数,距離,時間（秒）,メモ,全体のメモ,RPE';
    expect((await read(withHeader(STRONG, header))).workouts).toEqual((await read(STRONG)).workouts);
  });

  test('of Strava’s is read in reverse, with its repeated names', async () => {
    const rows = [
      'ID de l’activité;Date de l’activité;Nom de l’activité;Type d’activité;Temps écoulé;Distance;Déplacement-transport;Nom du fichier;Temps écoulé;Durée de déplacement;Distance;Dénivelé positif',
      '9100000001;9 déc. 2026, 15:24:49;Midi;Course à pied;2000;5,02;false;;2000.0;1800.0;5020.5;12.0',
    ];
    const { workouts } = await read(rows.map((row) => row.split(';').reverse().join(';')).join('\n'));
    expect(workouts).toMatchObject([
      { name: 'Midi', climbM: 12, entries: [{ sets: [{ distanceM: 5020.5, durationSec: 1800 }] }] },
    ]);
  });

  test('in a language with no known words is read by position', async () => {
    const header = 'Tarehe,Jina,Muda,Zoezi,Mpangilio,Uzito,Marudio,Umbali,Sekunde,Maelezo,Maelezo 2,RPE';
    expect((await read(withHeader(STRONG, header))).workouts).toEqual((await read(STRONG)).workouts);
  });
});

test('0 kg beside a blank column of pounds stays 0', async () => {
  const { workouts } = await read(
    'Date,Workout,Exercise,Exercise number,Set,Done,Weight (kg),Weight (lbs),Reps\n2026-03-05,A,Dip,1,1,yes,0,,5',
  );
  expect(workouts[0]!.entries[0]!.sets).toMatchObject([{ weightKg: 0 }]);
});
