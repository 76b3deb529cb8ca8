import { formatCount } from '@/lib/text/format-count';

export function formatInvalidRecordNotice(invalidRecordCount: number): string {
  return `${formatCount(invalidRecordCount, 'saved item')} couldn't be read. Nothing was deleted.`;
}
