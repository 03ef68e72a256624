import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses the installed Chromium: the one in CHROMIUM_PATH, or `chromium` on PATH. */
export function getChromiumOptions(): LaunchOptions {
  return { executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'), args: ['--disable-quic'] };
}
