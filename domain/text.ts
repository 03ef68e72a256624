/**
 * Removes case and accents, and turns apostrophes into spaces, so that "velocita'" finds "velocità".
 * For composed (NFC) Italian text the result has the same length, so offsets apply to both.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/['‘’ʼ`´]/g, ' ')
    .replace(/[“”«»]/g, '"');
}

export function countWords(text: string): number {
  return text.split(/\s+/).filter((word) => /[\wà-ù]/i.test(word)).length;
}
