/** Usage: npm run screenshots -- [--device name]... [--scheme light|dark]... [--flow name]... [--skip-export] */
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser, type Page } from '@playwright/test';
import { Semaphore } from 'async-mutex';

import { emulateFontScale } from './emulateFontScale';
import { SAMPLE_FLOWS } from './sampleFlows';
import { CAPTURE_DELAY_MS, type ScreenFlow } from './screenFlow';
import { visitLongestTexts } from './visitLongestTexts';
import { readGeneratedContent } from '../../scripts/content/generatedContent';
import { OUTPUT_DIRECTORY } from '../../scripts/paths';
import { runCommand } from '../../scripts/runCommand';
import { AppDriver } from '../browser/AppDriver';
import { getChromiumOptions } from '../browser/getChromiumOptions';
import { ENTRY_POINTS, exportForWeb, serveWebExport, type EntryPointName } from '../browser/webExport';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, fontScale: 1 };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, fontScale: 1 };

const DEVICES = {
  phone: PHONE,
  'phone-large-text': { ...PHONE, fontScale: 2 },
  small: SMALL_PHONE,
  'small-large-text': { ...SMALL_PHONE, fontScale: 2 },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 }, fontScale: 1 },
};
const SCHEMES = { light: 'light', dark: 'dark' } as const;
const FLOWS: Record<EntryPointName, Record<string, ScreenFlow>> = {
  sample: SAMPLE_FLOWS,
  official: { official: visitLongestTexts },
};

const { values: options } = parseArgs({
  options: {
    device: { type: 'string', multiple: true },
    scheme: { type: 'string', multiple: true },
    flow: { type: 'string', multiple: true },
    'skip-export': { type: 'boolean' },
  },
});

function selectEntries<Value>(record: Record<string, Value>, names: string[] | undefined): [string, Value][] {
  return Object.entries(record).filter(([name]) => names?.includes(name) ?? true);
}

async function openPage(
  browser: Browser,
  device: typeof PHONE,
  colorScheme: 'light' | 'dark',
): Promise<Page> {
  const page = await browser.newPage({ viewport: device.viewport, colorScheme, deviceScaleFactor: 2 });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  if (device.fontScale !== 1) await emulateFontScale(page, device.fontScale);
  return page;
}

async function captureEntryPoint(browser: Browser, entryPointName: EntryPointName): Promise<void> {
  const flows = selectEntries(FLOWS[entryPointName], options.flow);
  if (flows.length === 0) return;
  if (!options['skip-export']) await exportForWeb(entryPointName);
  const origin = await serveWebExport(entryPointName);
  const { questions } = readGeneratedContent(ENTRY_POINTS[entryPointName].generatedDirectory).tables;

  async function captureFlow(runFlow: ScreenFlow, page: Page, outputDirectory: string): Promise<void> {
    await runFlow(new AppDriver(page, origin, questions), async (stateName) => {
      await page.waitForTimeout(CAPTURE_DELAY_MS);
      await page.screenshot({ path: path.join(outputDirectory, `${stateName}.png`) });
    });
    await page.close();
  }

  const semaphore = new Semaphore(availableParallelism());
  const captures = selectEntries(DEVICES, options.device).flatMap(([deviceName, device]) =>
    selectEntries(SCHEMES, options.scheme).flatMap(([, scheme]) =>
      flows.map(([flowName, runFlow]) =>
        semaphore.runExclusive(async () => {
          const outputDirectory = path.join(OUTPUT_DIRECTORY, 'screenshots', `${deviceName}-${scheme}`);
          await captureFlow(runFlow, await openPage(browser, device, scheme), outputDirectory);
          console.log(`Captured ${flowName} in ${outputDirectory}`);
        }),
      ),
    ),
  );
  await Promise.all(captures);
}

runCommand(async () => {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    await captureEntryPoint(browser, 'sample');
    await captureEntryPoint(browser, 'official');
  } finally {
    await browser.close();
  }
});
