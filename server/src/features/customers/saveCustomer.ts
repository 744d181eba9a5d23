import type { Dependencies } from '../../dependencies';
import { runShopTransaction } from '../changes/runShopTransaction';
import type { Customer, CustomerInput } from './schemas';
import { customers } from './tables';

export function saveCustomer(
  { database }: Dependencies,
  shopId: string,
  id: string,
  input: CustomerInput,
): Promise<Customer> {
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    await transaction
      .insert(customers)
      .values({ ...input, shopId, id })
      .onConflictDoUpdate({ target: [customers.shopId, customers.id], set: input });
    markChanged('customers', [id]);
    return { id, ...input };
  });
}
