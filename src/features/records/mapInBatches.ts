/** On Hermes, the cost of thousands of concurrent reads grows faster than their count. */
const BATCH_SIZE = 100;

/** Runs the operations of one batch concurrently, and the batches in sequence. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  runOperation: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    results.push(...(await Promise.all(batch.map(runOperation))));
  }
  return results;
}
