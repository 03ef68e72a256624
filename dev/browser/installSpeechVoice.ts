import type { Page } from '@playwright/test';

/** Headless Chromium has no voices and never reports that. This gives it one voice, in `language`. */
export async function installSpeechVoice(page: Page, language: string): Promise<void> {
  await page.addInitScript(`speechSynthesis.getVoices = () => [{ lang: ${JSON.stringify(language)} }];`);
}
