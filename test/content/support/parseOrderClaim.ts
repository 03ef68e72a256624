const RELATION_PATTERN = /(subito dopo|dopo|attendere|prima|contemporaneamente a|insieme a)/;
/** Statements about a hypothetical scene or an unnamed vehicle. */
const EXCLUDED_PATTERN = /polizia|purché|veloce|qualunque|il filobus/;

/** Each compares the rank of the subject with the rank of a vehicle that follows the keyword. */
const COMPARATORS = {
  'subito dopo': (subject, object) => subject === object + 1,
  dopo: (subject, object) => subject > object,
  attendere: (subject, object) => subject > object,
  prima: (subject, object) => subject < object,
  'contemporaneamente a': (subject, object) => subject === object,
  'insieme a': (subject, object) => subject === object,
};

/** Arguments for `Array.prototype.at`. */
const POSITIONS = [
  [/(per|il) prim[oi]|precedenza ad alcun/, 0],
  [/per secondo/, 1],
  [/per terzo/, 2],
  [/ultimo/, -1],
];

const listLetters = (text) => text.match(/\b[A-Z]\b/g) ?? [];
export const findEntryRank = (steps, letter) => steps.findIndex(({ letters }) => letters.includes(letter));
export const findExitRank = (steps, letter) => steps.findLastIndex(({ letters }) => letters.includes(letter));

export function formatSteps(steps) {
  return steps.map(({ letters, movement }) => `${movement} ${letters.toSorted().join('')}`).join(', ');
}

/** Returns the letter of the vehicle that stops at the centre according to `text`, if any. */
export function findAdvancingLetter(text) {
  return text.includes('centro') ? listLetters(text.split('centro')[0]).at(-1) : undefined;
}

function parseSequence(clause) {
  const groups = clause.split('ordine')[1].split(',').map(listLetters);
  const expectedOrder = formatSteps(groups.map((letters) => ({ letters, movement: 'clear' })));
  return [(steps) => formatSteps(steps) === expectedOrder];
}

function parseClause(clause, sceneLetters) {
  if (clause.includes('ordine') && !/dopo|attendere/.test(clause)) return parseSequence(clause);

  const [head, ...relations] = clause.split(RELATION_PATTERN);
  const subjects = listLetters(head);
  const advancingLetter = findAdvancingLetter(clause);
  const concernsEntry = /\bimpegna/.test(clause);
  const findRank = (steps, letter) => (concernsEntry ? findEntryRank : findExitRank)(steps, letter);
  const predicates = [];

  if (advancingLetter) {
    predicates.push((steps) => findEntryRank(steps, advancingLetter) < findExitRank(steps, advancingLetter));
  }
  if (head.includes('contemporaneamente')) {
    predicates.push((steps) => new Set(subjects.map((letter) => findRank(steps, letter))).size === 1);
  }
  for (const [, position] of POSITIONS.filter(([pattern]) => pattern.test(head))) {
    predicates.push((steps) => {
      const ranks = [...new Set(sceneLetters.map((letter) => findRank(steps, letter)))].sort();
      return subjects.every((letter) => findRank(steps, letter) === ranks.at(position));
    });
  }
  for (let index = 0; index < relations.length; index += 2) {
    const [keyword, complement] = relations.slice(index);
    const objects = complement.includes('altri')
      ? sceneLetters.filter((letter) => !subjects.includes(letter))
      : listLetters(complement);
    for (const object of objects) {
      const findObjectRank = object === advancingLetter ? findEntryRank : findRank;
      predicates.push((steps) =>
        subjects.every((letter) =>
          COMPARATORS[keyword](findRank(steps, letter), findObjectRank(steps, object)),
        ),
      );
    }
  }
  return predicates;
}

/** Returns a function from steps to the truth of `statement`, or undefined if it gives no order. */
export function parseOrderClaim(statement, sceneLetters) {
  if (EXCLUDED_PATTERN.test(statement)) return undefined;
  const predicates = statement
    .replace(/^.*?figura/, '')
    .replace(/\btram\b/, 'T')
    .split(/ e (?=il veicolo [A-Z] passa)/)
    .flatMap((clause) => parseClause(clause, sceneLetters));
  return predicates.length > 0 ? (steps) => predicates.every((predicate) => predicate(steps)) : undefined;
}
