type Comparator<T> = (left: T, right: T) => number;

function findInsertionIndex<T>(
  items: readonly T[],
  item: T,
  startIndex: number,
  compare: Comparator<T>,
): number {
  let lowIndex = startIndex;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (compare(items[middleIndex] as T, item) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Merges two sorted arrays, with one binary search for each of `addedItems`. */
export function mergeSorted<T>(
  items: readonly T[],
  addedItems: readonly T[],
  compare: Comparator<T>,
): T[] {
  const segments: T[][] = [];
  let startIndex = 0;
  for (const item of addedItems) {
    const insertionIndex = findInsertionIndex(items, item, startIndex, compare);
    segments.push(items.slice(startIndex, insertionIndex), [item]);
    startIndex = insertionIndex;
  }
  segments.push(items.slice(startIndex));
  return segments.flat();
}
