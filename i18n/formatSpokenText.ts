/** How each unit is read after the number 1, and otherwise. */
const UNIT_WORDS: Record<string, [singular: string, plural: string]> = {
  'km/h': ['un chilometro orario', 'chilometri orari'],
  'kW/kg': ['un chilowatt per chilogrammo', 'chilowatt per chilogrammo'],
  'kW/t': ['un chilowatt per tonnellata', 'chilowatt per tonnellata'],
  'g/l': ['un grammo per litro', 'grammi per litro'],
  cm3: ['un centimetro cubo', 'centimetri cubi'],
  kW: ['un chilowatt', 'chilowatt'],
  kg: ['un chilogrammo', 'chilogrammi'],
  km: ['un chilometro', 'chilometri'],
  cm: ['un centimetro', 'centimetri'],
  mm: ['un millimetro', 'millimetri'],
  m: ['un metro', 'metri'],
  t: ['una tonnellata', 'tonnellate'],
};

/** A unit that follows a number, a space or a parenthesis, and is not the start of a word. */
const UNIT_PATTERN = new RegExp(
  `(?:(\\d[\\d.,]*)\\s?|([\\s(]))(${Object.keys(UNIT_WORDS).join('|')})(?![\\wà-ù'’])`,
  'g',
);

/** Replaces the symbols that a speech engine would spell out with Italian words. */
export function formatSpokenText(text: string): string {
  return text
    .replace(/cm³/g, 'cm3')
    .replace(/Km\b/g, 'km')
    .replace(/ ?\/ ?/g, '/')
    .replace(/(\d) ?[x×] ?(?=\d)/g, '$1 per ')
    .replace(UNIT_PATTERN, (match, amount: string | undefined, prefix: string | undefined, unit: string) => {
      const [singular, plural] = UNIT_WORDS[unit] ?? [match, unit];
      return amount === '1' ? singular : (prefix ?? `${amount} `) + plural;
    });
}
