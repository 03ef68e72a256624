import { formatSpokenText } from '../../i18n/formatSpokenText';

test.each([
  ['Vai a 50 km/h.', 'Vai a 50 chilometri orari.'],
  ['fino a 90Km/h', 'fino a 90 chilometri orari'],
  ['si misura in km/h', 'si misura in chilometri orari'],
  ['125 cm3 e 50 cm³', '125 centimetri cubi e 50 centimetri cubi'],
  ['oltre 3,5 t, mai', 'oltre 3,5 tonnellate, mai'],
  ['almeno 1 m', 'almeno un metro'],
  ['11 kW e 0,1 kW/kg', '11 chilowatt e 0,1 chilowatt per chilogrammo'],
  ['110 km /h', '110 chilometri orari'],
  ['tasso (g/l)', 'tasso (grammi per litro)'],
  ['5x3', '5 per 3'],
])('"%s" is read as "%s"', (text, expectedText) => {
  expect(formatSpokenText(text)).toBe(expectedText);
});

test.each(['3 metri e 2 tram', 'passa il veicolo T, poi M'])('"%s" is read as written', (text) => {
  expect(formatSpokenText(text)).toBe(text);
});
