import type { RowErrorList } from './RowErrorList';
import type { ImportPreview } from './schemas';

export type FileDescription = Omit<ImportPreview, 'items' | 'rowErrors'>;

async function* generateArrayJson(batches: AsyncIterable<object[]> | Iterable<object[]>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const values of batches) {
    if (values.length > 0) {
      yield separator + JSON.stringify(values).slice(1, -1);
      separator = ',';
    }
  }
  yield ']';
}

/** Yields the JSON of an `ImportPreview` in chunks. It reads `rowErrors` last, so `itemBatches` can add to them. */
export async function* generatePreviewJson(
  description: FileDescription,
  itemBatches: AsyncIterable<ImportPreview['items']>,
  rowErrors: RowErrorList,
): AsyncGenerator<string> {
  yield `${JSON.stringify(description).slice(0, -1)},"items":`;
  yield* generateArrayJson(itemBatches);
  yield ',"rowErrors":';
  yield* generateArrayJson(rowErrors.readBatches());
  yield '}';
}
