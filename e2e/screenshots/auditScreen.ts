import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import { sizes } from '../../src/design-system/tokens/spacing';
import { auditContrast } from './auditContrast';
import { auditControls } from './auditControls';
import { auditTextLayout } from './auditTextLayout';

const catalogNames = readdirSync('src/shared/i18n/vi').map(fileName => parse(fileName).name);
const UNRESOLVED_TEXT_PATTERN = new RegExp(`\\b(${catalogNames.join('|')})\\.[a-zA-Z]|{{|\\b(undefined|NaN)\\b`);

/** Runs in the page. Screens below the top one, and those under a sheet, are `aria-hidden`. */
function findTexts(): HTMLElement[] {
  return Array.from(document.querySelectorAll<HTMLElement>('[dir="auto"]:not(input, textarea)')).filter(
    text => text.checkVisibility() && text.innerText.trim() && !text.closest('[aria-hidden="true"]'),
  );
}

/** Lists the accessibility and layout faults of the top screen, including its content below the fold. */
export async function auditScreen(page: Page): Promise<string[]> {
  const texts = await page.evaluateHandle(findTexts);
  const contents = await texts.evaluate(elements => elements.map(element => element.innerText));
  const faults = [
    ...(await page.evaluate(auditControls, sizes.touchTarget)),
    ...(await texts.evaluate(auditTextLayout)),
    ...(await texts.evaluate(auditContrast)),
    ...contents.filter(text => UNRESOLVED_TEXT_PATTERN.test(text)).map(text => `text "${text}" is unresolved`),
  ];
  return [...new Set(faults)];
}
