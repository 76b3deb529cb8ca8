import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import which from 'which';

const SOURCE_URL = pathToFileURL(path.join(__dirname, 'icons.html')).href;
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: await which('chromium'),
  });
  try {
    const page = await browser.newPage({
      viewport: { width: 1024, height: 1024 },
    });
    await page.goto(SOURCE_URL);
    for (const icon of await page.locator('svg[id]').all()) {
      const iconName = await icon.evaluate((element) => element.id);
      await icon.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${iconName}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
