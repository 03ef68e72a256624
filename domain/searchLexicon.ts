/** The vocabulary of the road code that stemming and edit distance cannot derive. Every entry is folded. */

/** The canonical spelling of each variant. A variant with spaces also matches with hyphens or slashes. */
export const CANONICAL_SPELLINGS = new Map(
  Object.entries({
    kmh: ['km h', 'km ora', 'km orari', 'km all ora', 'chilometri orari', 'chilometri all ora'],
    cm3: ['cc', 'cmc', 'cm³', 'cm cubi', 'centimetri cubi', 'centimetri cubici'],
    chilometri: ['km'],
    centimetri: ['cm'],
    millimetri: ['mm'],
    metri: ['mt'],
    chilogrammi: ['kg', 'chili'],
    kw: ['kilowatt', 'chilowatt'],
    'grammi per litro': ['g l'],
    'zona a traffico limitato': ['ztl'],
    segnale: ['segnale stradale', 'segnali stradali'],
    cartello: ['cartello stradale', 'cartelli stradali'],
    rca: ['rc auto'],
    airbag: ['air bag', 'airbags'],
    alcol: ['alcool'],
    antishock: ['anti shock'],
    aquaplaning: ['acquaplaning', 'acqua planing', 'aqua planing'],
    carroattrezzi: ['carro attrezzi'],
    guardrail: ['guard rail'],
    neopatentati: ['neo patentati', 'neo patentato'],
    poggiatesta: ['appoggiatesta', 'poggia testa'],
    vivavoce: ['viva voce'],
    zigzag: ['zig zag'],
  }).flatMap(([spelling, variants]) => variants.map((variant) => [variant, spelling] as const)),
);

/** Symbols that are units only after a number: elsewhere "T" and "M" name vehicles. */
export const UNIT_SYMBOLS = new Map([
  ['t', 'tonnellate'],
  ['ton', 'tonnellate'],
  ['q', 'quintali'],
  ['m', 'metri'],
]);

/** The units of the quantities that can be as large as a question code. */
export const QUANTITY_UNITS = ['chilometri', 'chilogrammi', 'euro'];

/** A query word also matches the other words of its row, in any inflection. */
export const SYNONYM_ROWS = [
  ['rotatoria', 'rotonda'],
  ['autovettura', 'auto', 'automobile', 'macchina'],
  ['autocarro', 'camion', 'tir'],
  ['autobus', 'bus', 'pullman'],
  ['autocaravan', 'camper'],
  ['caravan', 'roulotte'],
  ['motociclo', 'moto', 'motocicletta'],
  ['ciclomotore', 'motorino', 'scooter'],
  ['bicicletta', 'bici', 'velocipede'],
  ['pneumatico', 'gomma'],
  ['intersezione', 'incrocio'],
  ['cellulare', 'telefono', 'telefonino', 'smartphone'],
  ['specchio', 'specchietto'],
  ['proiettore', 'faro'],
  ['giubbotto', 'giubbino', 'gilet'],
  ['sanzione', 'multa'],
  ['alcol', 'alcolemico', 'alcolemia', 'alcolico'],
  ['ebbrezza', 'ubriaco'],
  // The stemmer reads these two nouns as verb forms.
  ['sorpasso', 'sorpassare'],
  ['transito', 'transitare'],
];

/** Words that ask for an explanation. */
export const INTERROGATIVES = new Set(
  'chi come cos cosa dove perche qual quale quali quando quanta quante quanti quanto'.split(' '),
);

/** Words that a result need not contain. They still count in a phrase. */
export const STOP_WORDS = new Set([
  ...INTERROGATIVES,
  ...'il lo la i gli le l un uno una di d a ad da in con su per tra fra e ed o che se si ci mi'.split(' '),
  ...'del dello della dei degli delle dell al allo alla ai agli alle all'.split(' '),
  ...'dal dallo dalla dai dagli dalle dall nel nello nella nei negli nelle nell'.split(' '),
  ...'sul sullo sulla sui sugli sulle sull'.split(' '),
  ...'sono ha ho hanno puo posso possono deve devo devono bisogna fa fare significa vuol dire'.split(' '),
  ...'usa usano usare mette mettono mettere serve servono prende prendere funziona differenza'.split(' '),
  // The lessons say "alcol nel sangue" for "tasso alcolemico".
  'tasso',
]);

/** Words that ask for a sign without being part of its name, as in "segnale di stop". */
export const SIGN_WORDS = new Set(['segnale', 'segnali', 'cartello', 'cartelli']);
