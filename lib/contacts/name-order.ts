import {
  createSectionResolver,
  NON_LETTER_SECTION,
} from '@/lib/contacts/section-letter';
import { compareCodeUnits } from '@/lib/text/compare-code-units';

export interface NamedRecord {
  id: string;
  name: string;
}

export interface SortKey extends NamedRecord {
  section: string;
}

interface NameOrder {
  getSection: (name: string) => string;
  compareSortKeys: (left: SortKey, right: SortKey) => number;
}

// The other options differ between the iOS and Android implementations in Hermes.
const COLLATOR_OPTIONS = { sensitivity: 'base', numeric: true } as const;

/**
 * Orders by section, then name, then id. Comparing sections first keeps each section
 * contiguous whatever the platform's collation data says.
 */
export function createNameOrder(locale: string): NameOrder {
  const collator = new Intl.Collator(locale, COLLATOR_OPTIONS);
  // Each collator call is a native call on Android, and section pairs repeat.
  const orderBySectionPair = new Map<string, number>();

  function compareSections(left: string, right: string): number {
    if (left === NON_LETTER_SECTION) return 1;
    if (right === NON_LETTER_SECTION) return -1;
    const sectionPair = `${left} ${right}`;
    let order = orderBySectionPair.get(sectionPair);
    if (order === undefined) {
      order = collator.compare(left, right) || compareCodeUnits(left, right);
      orderBySectionPair.set(sectionPair, order);
    }
    return order;
  }

  return {
    getSection: createSectionResolver(collator, locale),
    compareSortKeys: (left, right) =>
      left.section === right.section
        ? collator.compare(left.name, right.name) ||
          compareCodeUnits(left.id, right.id)
        : compareSections(left.section, right.section),
  };
}

/** Returns a comparator for the A–Z order of the Index in `locale`. */
export function createNameComparator(
  locale: string,
): (left: NamedRecord, right: NamedRecord) => number {
  const { getSection, compareSortKeys } = createNameOrder(locale);
  const createSortKey = ({ id, name }: NamedRecord): SortKey => ({
    id,
    name,
    section: getSection(name),
  });
  return (left, right) =>
    compareSortKeys(createSortKey(left), createSortKey(right));
}
