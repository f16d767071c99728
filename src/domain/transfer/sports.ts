import { foldText } from './foldText';

/** The exercise for an activity whose file names no sport. */
export const OTHER_ACTIVITY = 'other-activity';

const RUN =
  'run|jog|lauf|hardl|course|carrera|corr|corsa|lop|lob|juoks|bieg|beh|futas|kosu|бег|біг|ラン|跑|달리|러닝|lari';
const RIDE =
  'ride|cycl|bik(e|ing)|rad(fahr|sport)|rennrad|fahrt|fiets|wielren|velo|cicl|bici|pedal|cykel|cykl|sykk?el|sykl|pyora|' +
  'kolar|rower|kole|kerekp|bisiklet|вело|заезд|ライド|サイク|バイク|骑|騎|自行[车車]|사이클|라이딩|sepeda|spinning';
const SWIM =
  'swim|schwimm|zwem|natation|nata[cz]|nuot|piscin|simn|simma|svøm|uint|pływ|plav|uszas|yuzme|плав|заплыв|スイム|泳|수영|renang';
const WALK =
  'walk|gehen|spazier|wandel|marche|camin|cammin|paseo|passeggiata|promenad|gatur|\\bgang\\b|kavely|spacer|chod|chuze|' +
  'yuruy|ходьб|прогул|ウォー|步行|走|걷기';
const TREADMILL =
  'treadmill|laufband|loopband|tapis|cinta|esteira|passadeira|lopband|løbeband|tredem|juoksumatto|biezni|bezeck.* pas|' +
  'дорожк|トレッド|跑步[機机]|러닝머신|트레드밀';
const INDOOR =
  'indoor|virtu|interi|salle|innen|inomhus|inden|sala\\b|sisa|stacjon|spin(ning|$)|estatic|バーチャル|屋内|室[内內]|실내|тренаж|помещ';
const OPEN_WATER =
  'open.?water|freiwasser|eau libre|abiertas|abertas|libere|oppet|a[pb]ent va|avovesi|otwart|открыт|オープン|[公开開][开放開]水|야외';

const anyOf = (words: string): RegExp => new RegExp(words);
const bothOf = (first: string, second: string): RegExp => new RegExp(`^(?=.*(${first}))(?=.*(${second}))`);

/**
 * The words that activity lists and watches use for a sport, in their apps' languages, without accents.
 * The first that fits wins, so a narrow sport stands before the wide one whose word it contains.
 */
const SPORTS: [exerciseId: string | null, words: RegExp][] = [
  [
    null,
    /motor|moto(\b|c)|(auto|boots?)fahr|acuatic|nautique|horse|multi|triat|swimrun|wheelchair|rollstuhl|water ?ski|roll(er)? ?ski|(vesi|rulla)hiihto|kite|windsurf|ballon|mobil(e|ing)/,
  ],
  ['transition', /transi[tcz]|wechsel|トランジ/],
  ['ice-skate', /ice.?skat|eislauf|schlittschuh|schaats|skøyte|skridsko/],
  ['inline-skate', /inline|skeeler/],
  ['stand-up-paddle', /stand.?up|\bsup\b|surf de remo|stehpadd/],
  // A watch files these as kinds of one sport: "Racket, padel".
  ['padel', /padel/],
  ['pickleball', /pickleball/],
  ['squash', /squash/],
  ['badminton', /badminton/],
  ['table-tennis', /table.?tennis|tischtennis/],
  ['tennis', /^tenn?is(,| v\d|$)/],
  ['snowshoe', /snow.?shoe|schneeschuh|raquettes|raquetas de n|sneeuwschoen/],
  ['snowboard', /^((backcountry|resort) )?snowboard/],
  ['ski-touring', /backcountry|ski.?tour|tourenski|ski de rand|sci ?alpinis|esqui de (mont|trav)|toerski/],
  [
    'cross-country-ski',
    /cross.?country.*ski|(nordic|skate).?ski|langlauf|(ski|esqui|sci) d[ei] fond|(ski|esqui|sci) nordi|^(?!alppi).*hiihto|langd|langrenn|skidlop|narciar.*bieg|be[hz].*lyz|бег.*лыж|лыжн.*гонк/,
  ],
  ['alpine-ski', /\bski(ing|fahren|en|lauf)?\b(?! ?erg)|alpine.?ski|esqui|sci alpino|alppihiihto/],
  // Many languages "run" on skis and skates, so any other word for them is asked about.
  [null, /ski(?! ?erg|pp)|skat|lyz|narc|лыж|лиж|коньк|brusl/],
  ['kayak', /[kc]a[yji]a[kq]|paddling/],
  ['canoe', /cano[eat]|kan[ou]/],
  ['elliptical', /el+[iy]p?t|el+it+ic|crosstrainer/],
  ['stair-machine', /stair|stepper|treppen|traplop|escalier|escalera|schod/],
  [
    'indoor-row',
    bothOf(
      'row(ing)?\\b|ruder|roei|avir|rameur|rem[oa]|rodd|\\bron?ing|soutu',
      `${INDOOR}|equipment|machine`,
    ),
  ],
  ['outdoor-row', /rowing|rudern|roeien|aviron|\bremo\b|canottaggio|\brodd|\bron?ing|soutu|wiosl|гребл/],
  ['open-water-swim', anyOf(OPEN_WATER)],
  ['swim', anyOf(SWIM)],
  ['trail-run', /corrida.*trilh|carrera.*montana|gelandelauf|terr[ae]ngl|polkujuoks|トレイルラン|越野跑/],
  // An outing is on foot only if it names no bicycle.
  ['ride', /radwander|randonn.*velo|(e[sx]cursion|paseo|passeggiata|promenad).*\b(velo|bici(clett?a)?)$/],
  [
    'hike',
    /hik(e|ing)|wander|randonn|senderismo|e[sx]cursion|trilha$|vandr|fottur|vaellus|wedrow|поход|хайк|ハイキ|徒步|健行|하이킹/,
  ],
  ['treadmill-walk', bothOf(WALK, TREADMILL)],
  ['walk', anyOf(WALK)],
  ['mountain-bike-ride', /mountain.?bik|cycling, mountain|\b(mtb|vtt|btt)\b|(cicl|bici).*montan|maastopyor/],
  ['gravel-ride', /gravel/],
  ['e-bike-ride', /\be.?bik|electri|eletri/],
  ['indoor-ride', bothOf(RIDE, INDOOR)],
  ['ride', anyOf(RIDE)],
  ['treadmill-run', anyOf(TREADMILL)],
  ['trail-run', /trail/],
  ['run', anyOf(`(^|[^a-z])(${RUN})|l[øo]p(e|n|ing)|løb|lauf|juoksu|ランニング`)],
  ['yoga', /[yij]o+ga|иога|ヨガ|瑜[伽珈]|요가/],
  ['pilates', /pilates/],
  ['hiit', /hiit|high.?intensity/],
  ['circuit-training', /crossfit|circuit/],
  ['bouldering', /boulder/],
  ['climbing', /rock.?climb|indoor climb|klettern|escala[dt]|arrampic|klimmen/],
  ['american-football', /american.?football/],
  ['football', /soccer|football|fußball|voetbal|futbol|futebol|calcio|fotbol/],
  [
    'strength-training',
    /strength|weight|kraft|kracht|gewicht|muscula|poids|fuerza|pesas|for[cz]a|\bpes[io]|styrke|voima|siłow|silov|posilov|силов|筋|ウェイト|力量|肌力|重量|근력|웨이트/,
  ],
  [
    'other-activity',
    /^(workout|training|(training, |indoor )?cardio.*|konditionspass|entrainement|entrenamiento|allenamento|treino|trening|тренировка|ワークアウト)$/,
  ],
];

const LONGEST_NAME = 100;

export interface Sport {
  exerciseId: string;
  isSwim: boolean;
}

/** The built-in exercise for a sport's name, in whatever language. */
export function sportNamed(name: string): Sport | undefined {
  // Garmin's GPX files and older lists write keys: "open_water_swimming".
  const text = foldText(name.slice(0, LONGEST_NAME)).replaceAll('_', ' ');
  const exerciseId = SPORTS.find(([, words]) => words.test(text))?.[0];
  return exerciseId ? { exerciseId, isSwim: exerciseId.endsWith('swim') } : undefined;
}

/** Whether a file's word for a sport says nothing of what it was. */
export function namesNoSport(name: string): boolean {
  return /^(other|unknown|generic|\d*)$/i.test(name.trim());
}
