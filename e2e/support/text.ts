import { expect, type Locator } from '@playwright/test';

const GAP_PATTERN = /\d+\.\d%/;

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

export function formatDate(date: string | Date): string {
  return new Date(date).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    year: 'numeric',
  });
}

/** The first gap in the text of `locator`, such as "7.0%". */
export async function readGap(locator: Locator): Promise<string> {
  await expect(locator).toContainText(GAP_PATTERN);
  // Unlike textContent, innerText separates adjacent elements.
  return GAP_PATTERN.exec(await locator.innerText())![0];
}

/** The first line of `locator` that holds only an integer. */
export async function readNumber(locator: Locator): Promise<number> {
  const text = await locator.innerText();
  const match = /^[\d,]+$/m.exec(text);
  if (!match) {
    throw new Error(`No line of "${text}" is an integer.`);
  }
  return Number(match[0].replaceAll(',', ''));
}
