import { formatDuration, formatGroupedNumber, formatIsoDate, formatTimestamp } from '../../i18n/format';

/** Everything that Hermes implements of Intl (doc/IntlAPIs.md in its repository). */
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

// Each Jest test file has its own globals, so nothing needs restoring.
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(name)) Reflect.deleteProperty(Intl, name);
}

// An import statement would initialise i18next before the members are deleted.
const { i18n } = jest.requireActual<typeof import('../../i18n')>('../../i18n');

test('the environment of this file has no Intl.PluralRules', () => {
  expect(Intl.PluralRules).toBeUndefined();
});

describe('translations', () => {
  test('the language is Italian', () => {
    expect(i18n.resolvedLanguage).toBe('it');
  });

  test.each([
    [0, '0 domande'],
    [1, '1 domanda'],
    [2, '2 domande'],
    [21, '21 domande'],
    [7106, '7.106 domande'],
  ])('a count of %d reads "%s"', (count, expectedText) => {
    expect(i18n.t('common.questionCount', { count })).toBe(expectedText);
  });

  test('a count of 0 selects the _zero form of a key that has one', () => {
    expect(i18n.t('home.reviewCount', { count: 0 })).toBe(i18n.t('home.reviewCount_zero'));
  });
});

describe('formats', () => {
  test.each([
    [999, '999'],
    [7106, '7.106'],
    [1234567, '1.234.567'],
  ])('the number %d reads "%s"', (value, expectedText) => {
    expect(formatGroupedNumber(value)).toBe(expectedText);
  });

  test.each([
    [0, '00:00'],
    [1, '00:01'],
    [59_001, '01:00'],
    [1_200_000, '20:00'],
  ])('a duration of %d ms reads "%s"', (durationMs, expectedText) => {
    expect(formatDuration(durationMs)).toBe(expectedText);
  });

  test('an ISO date has the Italian month name', () => {
    expect(formatIsoDate('2025-04-23')).toBe('23 aprile 2025');
  });

  test('a timestamp has the local date and the 24-hour time', () => {
    expect(formatTimestamp(new Date(2026, 0, 5, 18, 7).getTime())).toBe('5 gen 2026, 18:07');
  });
});
