import { ESLint } from 'eslint';
import { configs } from 'typescript-eslint';

const eslint = new ESLint({
  // ESLint loads its config file with import(), which Jest does not support.
  overrideConfigFile: true,
  // Type-aware rules need the linted file to exist on disk.
  overrideConfig: [
    ...require('@/eslint.config.js'),
    configs.disableTypeChecked,
  ],
});

async function findViolatedRules(code, filePath) {
  const results = await eslint.lintText(code, { filePath });
  return results.flatMap(({ messages }) =>
    messages.map((message) => message.ruleId),
  );
}

describe.each([
  'index.tsx',
  'app/example.tsx',
  'components/ui/example.tsx',
  'lib/state/example.ts',
])('in %s', (filePath) => {
  test.each([
    "fetch('https://example.com')",
    "globalThis.fetch('https://example.com')",
    "global.fetch('https://example.com')",
    'new XMLHttpRequest()',
    "new WebSocket('wss://example.com')",
    "new EventSource('https://example.com')",
    "navigator.sendBeacon('https://example.com')",
  ])('the network call %s is rejected', async (code) => {
    expect(await findViolatedRules(code, filePath)).toContain(
      'no-restricted-globals',
    );
  });

  test.each([
    '[2, 1].toSorted()',
    'Object.groupBy([1], String)',
    'Map.groupBy([1], String)',
    'Array.fromAsync([1])',
    "'a'.localeCompare('b')",
    'new Intl.Segmenter()',
  ])('%s, missing or slow in Hermes, is rejected', async (code) => {
    expect(await findViolatedRules(code, filePath)).toContain(
      'no-restricted-properties',
    );
  });

  test('importing expo/fetch is rejected', async () => {
    const code = "import { fetch } from 'expo/fetch';";

    expect(await findViolatedRules(code, filePath)).toContain(
      '@typescript-eslint/no-restricted-imports',
    );
  });

  test('sorting with an Intl.Collator is accepted', async () => {
    const code = "['b', 'a'].sort(new Intl.Collator().compare)";

    expect(await findViolatedRules(code, filePath)).toEqual([]);
  });
});
