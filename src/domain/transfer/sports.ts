import { foldText } from './foldText';

const RUN =
  'run|jog|lauf|hardl|course|carrera|corr|corsa|lop|lob|juoks|bieg|beh|futas|kosu|бег|біг|ラン|跑|달리|러닝|lari';
const RIDE =
  'ride|cycl|bik(e|ing)|rad(fahr|sport)|rennrad|fahrt|fiets|wielren|velo|cicl|bici|pedal|cykel|cykl|sykk?el|sykl|pyora|' +
  'kolar|rower|kole|kerekp|bisiklet|вело|заезд|ライド|サイク|バイク|骑|騎|自行车|사이클|라이딩|sepeda|spinning';
const SWIM =
  'swim|schwimm|zwem|natation|nata[cz]|nuot|piscin|simn|simma|svøm|uint|pływ|plav|uszas|yuzme|плав|заплыв|スイム|泳|수영|renang';
const INDOOR =
  'indoor|virtu|interi|salle|innen|inomhus|inden|sala\\b|sisa|stacjon|spinning|屋内|室[内內]|실내|тренаж|помещ';
const OPEN_WATER =
  'open water|freiwasser|eau libre|abiertas|abertas|libere|oppet|открыт|オープン|[公开開][开放開]水|야외';

const anyOf = (words: string): RegExp => new RegExp(words);
const bothOf = (first: string, second: string): RegExp => new RegExp(`^(?=.*(${first}))(?=.*(${second}))`);

/**
 * The words that activity lists and watches use for a sport, in their apps' languages, without accents.
 * The first that fits wins, so a narrow sport stands before the wide one whose word it contains.
 */
const SPORTS: [exerciseId: string | null, words: RegExp][] = [
  [
    null,
    /motor|moto\b|horse|multi|triat|swimrun|wheelchair|rollstuhl|water ?ski|roll(er)? ?ski|kite|windsurf|ballon|mobil(e|ing)/,
  ],
  ['transition', /transi[tcz]|wechsel/],
  ['ice-skate', /ice.?skat|eislauf|schlittschuh|schaats|skøyte|skridsko/],
  ['inline-skate', /inline/],
  ['snowshoe', /snow.?shoe|schneeschuh|raquettes|sneeuwschoen/],
  ['snowboard', /^(backcountry )?snowboard/],
  ['ski-touring', /backcountry|ski.?tour|ski de rand|scialp|toerski/],
  [
    'cross-country-ski',
    /cross.?country.*ski|(nordic|skate).?ski|langlauf|(ski|esqui|sci) d[ei] fond|ski nordique|langd|langrenn|skidlop|narciar.*bieg|be[hz].*lyz|бег.*лыж|лыжн.*гонк/,
  ],
  ['alpine-ski', /\bski(ing|fahren|en|lauf)?\b(?! ?erg)|alpine.?ski|esqui|sci alpino/],
  // Many languages "run" on skis and skates, so any other word for them is asked about.
  [null, /ski(?! ?erg|pp)|skat|lyz|narc|лыж|лиж|коньк|brusl/],
  ['stand-up-paddle', /stand.?up|\bsup\b/],
  ['kayak', /[kc]a[yji]a[kq]|paddling/],
  ['canoe', /cano[eat]|kan[ou]/],
  ['elliptical', /el+[iy]p?t|el+it+ic|crosstrainer/],
  ['stair-machine', /stair|stepper/],
  ['indoor-row', bothOf('row(ing)?\\b|ruder|roei|avir|rem[oa]|rodd', `${INDOOR}|equipment|machine`)],
  ['outdoor-row', /rowing|rudern|roeien|aviron|\bremo\b|canottaggio|\brodd|roning|soutu|wiosl|гребл/],
  ['open-water-swim', anyOf(OPEN_WATER)],
  ['swim', anyOf(SWIM)],
  ['trail-run', /corrida.*trilha|carrera.*montana/],
  ['ride', /randonn.*velo|radwander/],
  [
    'hike',
    /hik(e|ing)|wander|randonn|senderismo|escursion|trilha$|vandr|fottur|vaellus|wedrow|поход|хайк|ハイキ|徒步|健行|하이킹/,
  ],
  [
    'walk',
    /walk|gehen|spazier|wandel|marche|camin|cammin|paseo|promenad|gatur|\bgang\b|kavely|spacer|chod|chuze|yuruy|ходьб|прогул|ウォー|步行|走|걷기/,
  ],
  ['mountain-bike-ride', /mountain.?bik|cycling, mountain|\b(mtb|vtt|btt)\b|(cicl|bici).*montan/],
  ['gravel-ride', /gravel/],
  ['e-bike-ride', /\be.?bik|electri|eletri/],
  ['indoor-ride', bothOf(RIDE, INDOOR)],
  ['ride', anyOf(RIDE)],
  [
    'treadmill-run',
    /treadmill|laufband|loopband|tapis|cinta|esteira|lopband|tredem|juoksumatto|biezni|дорожк|トレッド|跑步機|跑步机|러닝머신/,
  ],
  ['trail-run', /trail/],
  ['run', anyOf(`(^|[^a-z])(${RUN})|l[øo]p(e|n|ing)|løb|lauf|juoksu|ランニング`)],
  ['yoga', /[yij]o+ga|иога|ヨガ|瑜[伽珈]|요가/],
  ['pilates', /pilates/],
  ['hiit', /hiit/],
  ['circuit-training', /crossfit|circuit/],
  ['bouldering', /boulder/],
  ['climbing', /rock.?climb|indoor climb|klettern|escala[dt]|arrampic|klimmen/],
  ['american-football', /american.?football/],
  ['football', /soccer|football|fußball|voetbal|futbol|futebol|calcio|fotbol/],
  [
    'strength-training',
    /strength|weight|kraft|kracht|gewicht|muscula|poids|fuerza|pesas|for[cz]a|\bpes[io]|styrke|voima|siłow|силов|筋|ウェイト|力量|肌力|重量|근력|웨이트/,
  ],
  [
    'other-activity',
    /^(workout|training|cardio.*|training, cardio.*|entrainement|entrenamiento|allenamento|treino)$/,
  ],
];

const LONGEST_NAME = 100;

export interface Sport {
  exerciseId: string;
  isSwim: boolean;
}

/** The built-in exercise for a sport's name, in whatever language. */
export function sportNamed(name: string): Sport | undefined {
  const text = foldText(name.slice(0, LONGEST_NAME));
  const exerciseId = SPORTS.find(([, words]) => words.test(text))?.[0];
  return exerciseId ? { exerciseId, isSwim: exerciseId.endsWith('swim') } : undefined;
}

/** Whether a file's word for a sport says nothing of what it was. */
export function namesNoSport(name: string): boolean {
  return /^(other|unknown|generic|\d*)$/i.test(name.trim());
}
