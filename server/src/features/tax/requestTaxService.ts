import { calculateTaxSummary, getYear } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { runShopTransaction } from '../changes/runShopTransaction';
import { openTicket } from '../support/openTicket';
import { describeServiceRequest } from './describeServiceRequest';
import { loadTaxContext } from './loadTaxContext';
import type { ServiceRequest, ServiceRequestInput } from './schemas';
import { taxServiceRequests } from './tables';

/** A repeated `id` returns the stored request and opens no second ticket. */
export function requestTaxService(
  { database, clock }: Dependencies,
  shopId: string,
  input: ServiceRequestInput,
): Promise<ServiceRequest> {
  const { id, type, period } = input;
  return runShopTransaction(database, shopId, async shopTransaction => {
    const { transaction } = shopTransaction;
    const [storedRequest] = await transaction
      .select()
      .from(taxServiceRequests)
      .where(and(eq(taxServiceRequests.shopId, shopId), eq(taxServiceRequests.id, id)));
    if (storedRequest) {
      if (storedRequest.period !== period) {
        const message = `Tax service request ${id} already exists with period ${storedRequest.period}`;
        throw new ApiError(409, 'tax_request_conflict', message);
      }
      return storedRequest;
    }
    const context = await loadTaxContext(transaction, shopId, getYear(period), clock.now());
    const ticketInput = describeServiceRequest(context, input, calculateTaxSummary(context, period));
    const ticket = await openTicket(shopTransaction, ticketInput, clock.now());
    const request = { id, shopId, type, period, ticketId: ticket.id };
    await transaction.insert(taxServiceRequests).values(request);
    return request;
  });
}
