/** Writes the app icon, the adaptive and monochrome icons and the splash image into assets/. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { PROJECT_DIRECTORY } from './paths';
import { lightColors } from '../constants/theme';

const BACKGROUND = `<rect x="-512" y="-512" width="1024" height="1024" fill="${lightColors.header}"/>`;
/** Android masks an adaptive icon to its central 66 of 108 units. */
const ADAPTIVE_ICON_SCALE = 0.52;

/** Returns the roundel, `scale` times as wide as the canvas. */
function drawRoundel(scale: number, fill: string): string {
  return `<g transform="scale(${scale})">
    <circle r="480" fill="${fill}" stroke="white" stroke-width="60"/>
    <text y="168" font-family="Poppins" font-weight="700" font-size="470" text-anchor="middle" fill="white">30</text>
  </g>`;
}

const markupByFileName = {
  'icon.png': BACKGROUND + drawRoundel(0.76, lightColors.button),
  'adaptive-icon.png': drawRoundel(ADAPTIVE_ICON_SCALE, lightColors.button),
  'monochrome-icon.png': drawRoundel(ADAPTIVE_ICON_SCALE, 'none'),
  'splash-icon.png': drawRoundel(1, lightColors.button),
};

const font = {
  fontFiles: [require.resolve('@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf')],
  loadSystemFonts: false,
};
for (const [fileName, markup] of Object.entries(markupByFileName)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${markup}</svg>`;
  writeFileSync(path.join(PROJECT_DIRECTORY, 'assets', fileName), new Resvg(svg, { font }).render().asPng());
}
