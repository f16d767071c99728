/** Lower case and without accents, for comparing words that people and apps spell in several ways. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u200e\u200f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/ı/g, 'i');
}
