/** Resolves in a later task, so that the interface can render and take input. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Calls `processBatch` on consecutive slices of `items`, each in its own task. */
export async function processInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  processBatch: (batch: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    await yieldToEventLoop();
    await processBatch(items.slice(startIndex, startIndex + batchSize));
  }
}
