import type { ImportStatus } from '@/lib/import/import-list';
import { formatReimportedNames } from '@/lib/import/import-plan';
import {
  summarizeSelection,
  toggleAllResults,
} from '@/lib/import/import-selection';
import { buildContact } from '@/test/support/record-factories';

function buildCandidate(id: string, status: ImportStatus = 'new') {
  return { id, name: id, hasFallbackName: false, status };
}

const RESULTS = [
  buildCandidate('Ana'),
  buildCandidate('Ben', 'imported'),
  buildCandidate('Cy', 'likely-duplicate'),
];

describe('toggleAllResults', () => {
  it('selects every result other than a likely duplicate', () => {
    expect(toggleAllResults(new Set(), RESULTS)).toEqual(
      new Set(['Ana', 'Ben']),
    );
  });

  it('keeps a likely duplicate that is already selected', () => {
    expect(toggleAllResults(new Set(['Cy']), RESULTS)).toContain('Cy');
  });

  it('clears a complete selection within the results only', () => {
    const selectedIds = new Set(['Ana', 'Ben', 'Cy', 'Dee']);
    expect(toggleAllResults(selectedIds, RESULTS)).toEqual(new Set(['Dee']));
  });
});

describe('summarizeSelection', () => {
  it('disables the toggle when every result is a likely duplicate', () => {
    expect(summarizeSelection(new Set(), RESULTS.slice(2))).toMatchObject({
      isComplete: false,
      isToggleDisabled: true,
    });
  });
});

describe('formatReimportedNames', () => {
  it('gives both names of a renamed contact', () => {
    const contact = buildContact({ name: 'Annie' });
    expect(
      formatReimportedNames([{ candidate: buildCandidate('Ana'), contact }]),
    ).toBe('Ana (“Annie” in Pinfolk)');
  });

  it('counts the people after the third', () => {
    const steps = ['Ana', 'Ben', 'Cy', 'Dee', 'Eve'].map((name) => ({
      candidate: buildCandidate(name),
      contact: buildContact({ name }),
    }));
    expect(formatReimportedNames(steps)).toBe('Ana, Ben, Cy and 2 more');
  });
});
