import type { Dependencies } from '../../src/dependencies';
import { findItems } from '../../src/features/items/findItems';
import { saveItem } from '../../src/features/items/saveItem';
import { demoItems } from './demoItems';

/** Skips stored items, so that edits made in the app survive a restart. */
export async function seedItems(dependencies: Dependencies, shopId: string): Promise<void> {
  const ids = demoItems.map(item => item.id);
  const storedIds = new Set((await findItems(dependencies.database, shopId, ids)).map(item => item.id));
  for (const item of demoItems.filter(({ id }) => !storedIds.has(id))) {
    await saveItem(dependencies, shopId, item.id, item.input);
  }
}
