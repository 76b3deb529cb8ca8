import { formatCount } from '@/lib/text/format-count';
import { formatList } from '@/lib/text/format-list';

interface RecordCounts {
  contactCount: number;
  labelCount: number;
  memoCount: number;
  invalidRecordCount: number;
}

/** Returns the confirmation text of "Erase everything". It omits each count of zero. */
export function formatEraseWarning(counts: RecordCounts): string {
  const items = [
    { count: counts.contactCount, noun: 'contact' },
    { count: counts.labelCount, noun: 'label' },
    { count: counts.memoCount, noun: 'memo' },
    { count: counts.invalidRecordCount, noun: 'unreadable item' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun));
  return `This erases ${formatList([...items, 'your settings'])} from Pinfolk, and can't be undone. Your phone's own address book is not touched.`;
}
