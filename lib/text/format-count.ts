/** Formats `count` with thousands separators, as the English interface text does. */
export function formatNumber(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatPersonCount(count: number): string {
  return formatCount(count, 'person', 'people');
}
