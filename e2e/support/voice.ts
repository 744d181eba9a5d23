import type { Page } from '@playwright/test';
import { press } from './app';

export async function startListening(page: Page, buttonName = 'Bán bằng giọng nói'): Promise<void> {
  await press(page, buttonName);
  await page.waitForFunction(() => window.fakes.speechRecognizer.isListening);
}

/** `buttonName` is the button that starts listening. */
export async function speakOrder(page: Page, transcript: string, buttonName?: string): Promise<void> {
  await startListening(page, buttonName);
  await page.evaluate(text => window.fakes.speechRecognizer.speak(text), transcript);
}

export function blockMicrophone(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.fakes.speechRecognizer.permission = 'blocked';
  });
}
