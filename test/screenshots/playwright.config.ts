import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  projects: VIEWPORTS.flatMap((viewport) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${viewport.width}-${colorScheme}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
