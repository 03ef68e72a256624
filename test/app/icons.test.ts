import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { expo } from '../../app.json';
import { PROJECT_DIRECTORY } from '../../scripts/paths';

const { foregroundImage, monochromeImage } = expo.android.adaptiveIcon;
const splashPlugin = expo.plugins.find(([name]) => name === 'expo-splash-screen');
const [, { image: splashImage }] = splashPlugin as [string, { image: string }];

function openImage(relativePath: string): Sharp {
  return sharp(path.join(PROJECT_DIRECTORY, relativePath));
}

test.each([expo.icon, foregroundImage, monochromeImage, splashImage])(
  '%s is a PNG of 1024×1024 pixels',
  async (imagePath) => {
    expect(await openImage(imagePath).metadata()).toMatchObject({ format: 'png', width: 1024, height: 1024 });
  },
);

test('the iOS icon is opaque', async () => {
  expect((await openImage(expo.icon).stats()).isOpaque).toBe(true);
});

test.each([foregroundImage, monochromeImage, splashImage])('%s has transparent pixels', async (imagePath) => {
  expect((await openImage(imagePath).stats()).isOpaque).toBe(false);
});
