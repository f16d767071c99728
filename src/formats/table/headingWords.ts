/**
 * The words that headings are made of, in the exporting apps' languages: in lower case and without accents.
 * A language that is missing here is still read, as long as its columns stand in the app's own order.
 */
export const HEADING_WORDS = {
  date: /\bdat[aeo]\b|datum|fecha|paivamaara|tarih|дата|日付|日時|実行日|日期|날짜/,
  name: /\bna(am|me|mn|vn)|name$|na(am|mn|vn)$|\bnom(e|bre)?\b|nimi|nazwa|nazev|\badi\b|назва|名|이름/,
  title:
    /^(tite?l|titre|titulo|titolo|tittel|otsikko|tytu|nazev|baslik|назва|заголовок|タイトル|标题|標題|제목)/,
  description: /beschr|descri|beskriv|kuvaus|\bp?opis|aciklama|опис|説明|描述|설명/,
  notes:
    /not[aei]|\bnotlar|anteckn|muistiinp|poznamk|[ck]omm?ent|opmerk|замет|примеч|нотат|комм?ент|メモ|备注|備註|笔记|메모/,
  id: /\bid\b|identif|идентиф|[^a-z]id$/,
  type: /\bt[iy]p[oe]?\b|type?$|art$|rodzaj|\bturu\b|тип|タイプ|种类|类型|類型|종류|유형/,
  category: /[ck]at[ea]gor|категор|カテゴリ|类别|類別|카테고리/,
  activity: /a[ck]?t+[iy][vw]|etkinlik|активн|заняти|тренировк|アクティビティ|活[动動]|활동/,
  workout:
    /workout|tra?[ei]+nin|trænin|entra?[ei]+n|seance|allenam|trein|treen|antrenman|трен[иу]|ワークアウト|トレーニング|训练|訓練|锻炼|운동 (이름|메모)|워크아웃/,
  exercise:
    /ubung|oefening|e[xjs]erci|ovning|øvelse|liike|cwiczen|cvi[kc]|egzersiz|упражн|вправ|エクササイズ|種目|动作|動作|종목/,
  /** In the singular: a column of how many sets is no row per set. */
  set: /reihenfolge|volgorde|ord(re|en|em|ine|ning)|\b(satz|set|sæt|serie|sarja)\b|kolejnos|poradi|порядок|подход|підх|セット|组|組|세트/,
  weight:
    /gewicht|poids|\bpeso|\bv(ikt|ægt|ekt)|paino|ciezar|\bwag[ai]|\bvah[ay]|hmotnost|agirlik|вес|ваг[аи]|重量|무게|중량/,
  reps: /^rep|wiederh|wdh|herhal|ripet|gentag|toisto|powt|opakov|tekrar|повтор|回数|レップ|次[数數]|횟수|반복/,
  distance:
    /d[iy]stan|entfernung|strecke|a[fv]stand|stracka|matka|odleg|vzdalen|mesafe|расстоян|дистанц|відстан|距[離离]|거리/,
  /** Activity lists have many columns with the word in them. */
  onlyDistance:
    /^(d[iy]stan\w*|entfernung|strecke|a[fv]stand|stracka|matka|odległosc|vzdalenost|mesafe|расстояние|дистанц.я|відстань|距[離离]|거리)$/,
  unit: /einheit|eenheid|\buni[dt]|enhe[dt]|yksikko|jednotk|jednostk|birim|единиц|одиниц|単位|单位|單位|단위/,
  seconds: /se[ckg][ou]nd|sekunn?|saniye|секунд|秒|^초/,
  duration:
    /dauer|\bduur|duree|dura[ct]|varaktig|varighe|kesto|trwania|trvani|\bsure|длительн|продолжит|тривал|時間|时长|時長|시간/,
  time: /^(zeit|gesamtzeit|tijd|temps|duree|tiempo|tempo|tid|aika|czas|cas|sure|время|час|タイム|時間|时间|시간)$/,
  elapsed:
    /verstrichen|verstreken|ecoule|transcurr|decorrido|trascorso|forfluten|czas całk|общее время|経過時間|经过时间|經過時間/,
  moving:
    /bewegungszeit|beweegtijd|(temps|duree|ti?empo) .*(deplacement|mouvement|movimi?ento)|tid i rorelse|czas ruchu|в движении|移動時間|移动时间/,
  average:
    /^ø|durchschn|\bgem\b|gemiddeld|\bmoy|\bmedi[ao]\b|promedio|medel|snitt|keski|sredni|prumer|\bort|средн|平均|평균/,
  heartRate: /\b(hf|fc|hs)\b|herzfreq|hartslag|cardiac|cardiaq|puls|syke|tetno|пульс|чсс|心拍|心率|심박/,
  ascent:
    /^(?!.*(max|percent|aver|durchschn))(.*(ascen[ts]|anstieg|aufstieg|positiver hohen|hohenzunahme|stijging|(denivele|desnivel|dislivello) pos|subida|ascesa|salita|stigning|nousu|wznios|vystup|emelked|tirmanis|yukselis|подъем|набор|上昇|爬升|上升|상승))/,
} as const;

export type HeadingWord = keyof typeof HEADING_WORDS;
