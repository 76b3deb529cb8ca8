/** Joins `items` as "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  const leadingText = items.slice(0, -1).join(', ');
  const lastItem = items.at(-1) ?? '';
  return leadingText === '' ? lastItem : `${leadingText} and ${lastItem}`;
}
