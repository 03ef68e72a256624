import sharp from 'sharp';

import { measureDifference, trimPicture } from '../../scripts/figures/comparePictures';

function createSquare(color, size) {
  return sharp({ create: { width: size, height: size, channels: 3, background: color } }).png();
}

test.each([
  ['red', 'red', 0],
  ['red', 'blue', 200 / 3],
  ['black', 'white', 100],
])('measures the difference of %s and %s regardless of size', async (firstColor, secondColor, expected) => {
  const first = await createSquare(firstColor, 10).toBuffer();
  const second = await createSquare(secondColor, 100).toBuffer();
  expect(await measureDifference(first, second)).toBeCloseTo(expected);
});

test('trims a nearly white border', async () => {
  const picture = await createSquare('red', 10).extend({ top: 5, left: 9, background: '#FAFAFA' }).toBuffer();
  expect(await sharp(await trimPicture(picture)).metadata()).toMatchObject({ width: 10, height: 10 });
});
