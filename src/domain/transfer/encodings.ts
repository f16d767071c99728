/** What a spreadsheet saves a plain CSV in, which goes by the language of its computer. The file does not say. */
export const ENCODINGS = [
  {
    value: 'windows-1252',
    label: 'Western European',
    languages: /^(fr|de|es|pt|it|nl|sv|da|n[bno]|fi|is|ca)\b/,
  },
  { value: 'windows-1250', label: 'Central European', languages: /^(pl|cs|sk|hu|ro|hr|sl|bs|sq|sr-Latn)\b/ },
  { value: 'windows-1251', label: 'Cyrillic', languages: /^(ru|uk|be|bg|sr|mk|kk)\b/ },
  { value: 'windows-1253', label: 'Greek', languages: /^el\b/ },
  { value: 'windows-1254', label: 'Turkish', languages: /^(tr|az)\b/ },
  { value: 'windows-1257', label: 'Baltic', languages: /^(et|lv|lt)\b/ },
  { value: 'windows-1255', label: 'Hebrew', languages: /^(he|iw)\b/ },
  { value: 'windows-1256', label: 'Arabic', languages: /^(ar|fa|ur)\b/ },
  { value: 'windows-874', label: 'Thai', languages: /^th\b/ },
  { value: 'windows-1258', label: 'Vietnamese', languages: /^vi\b/ },
  { value: 'big5', label: 'Traditional Chinese', languages: /^zh-(Hant|TW|HK|MO)\b/ },
  { value: 'gbk', label: 'Simplified Chinese', languages: /^zh\b/ },
  { value: 'shift_jis', label: 'Japanese', languages: /^ja\b/ },
  { value: 'euc-kr', label: 'Korean', languages: /^ko\b/ },
  { value: 'macintosh', label: 'Western European, from an older Mac' },
  { value: 'utf-8', label: 'Unicode, with damaged letters' },
];

/** The likeliest for someone's language tags. English needs none, so it gives way to their next language. */
export function encodingFor(languageTags: readonly string[]): string {
  const fitting = languageTags.flatMap((tag) => ENCODINGS.filter(({ languages }) => languages?.test(tag)));
  return fitting[0]?.value ?? 'windows-1252';
}
