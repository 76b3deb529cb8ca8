import { TAPE_COLOURS } from '@/lib/labels/label-schema';
import {
  getLabelSuggestions,
  getLeastUsedTapeColour,
} from '@/lib/labels/label-suggestions';
import { buildLabel } from '@/test/support/record-factories';

function getSuggestedNames(labelNames: string[]) {
  const labels = labelNames.map((name) => buildLabel({ name }));
  return getLabelSuggestions(labels).map(({ name }) => name);
}

describe('getLabelSuggestions', () => {
  it('omits a name that a label has in any case', () => {
    expect(getSuggestedNames(['WORK', 'follow up'])).toEqual([
      'Family',
      'Friends',
      'Services',
    ]);
  });

  it('offers the last suggestion after the other four', () => {
    expect(
      getSuggestedNames(['Work', 'Family', 'Friends', 'Services']),
    ).toEqual(['Follow up']);
  });

  it('offers nothing once there are five labels', () => {
    expect(getSuggestedNames(['A', 'B', 'C', 'D', 'E'])).toEqual([]);
  });
});

describe('getLeastUsedTapeColour', () => {
  it('returns the first colour when there are no labels', () => {
    expect(getLeastUsedTapeColour([])).toBe('yellow');
  });

  it('skips the colours that more labels have', () => {
    const labels = [...TAPE_COLOURS, 'yellow' as const, 'coral' as const].map(
      (tapeColour) => buildLabel({ tapeColour }),
    );
    expect(getLeastUsedTapeColour(labels)).toBe('mint');
  });
});
