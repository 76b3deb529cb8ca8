import { readdirSync, readFileSync } from 'node:fs';

import {
  FONT_COPYRIGHTS,
  OPEN_FONT_LICENCE_SECTIONS,
  OPEN_FONT_LICENCE_TITLE,
} from '@/lib/settings/font-licences';

const FONT_DIRECTORY = 'assets/fonts';

const licenceFileNames = readdirSync(FONT_DIRECTORY).filter((fileName) =>
  fileName.endsWith('-OFL.txt'),
);

describe.each(licenceFileNames)('%s', (fileName) => {
  const fileText = readFileSync(`${FONT_DIRECTORY}/${fileName}`, 'utf8');

  it('has its copyright line in the app', () => {
    expect(FONT_COPYRIGHTS.map(({ notice }) => notice)).toContain(
      fileText.split('\n')[0],
    );
  });

  it('has its licence text in the app, verbatim', () => {
    const expectedText = fileText
      .slice(fileText.indexOf('SIL OPEN FONT LICENSE'))
      .replace(/^-+$/m, '')
      .replace(/\s+/g, ' ')
      .trim();
    const sectionTexts = OPEN_FONT_LICENCE_SECTIONS.flatMap(
      ({ title, paragraphs }) => [title, ...paragraphs],
    );
    expect([OPEN_FONT_LICENCE_TITLE, ...sectionTexts].join(' ')).toBe(
      expectedText,
    );
  });
});
