import { api, type Invoice, type Sale } from '../../api/generated';
import { downloadFile } from '../../api/downloadFile';
import { NETWORK_ERROR_CODE } from '../../api/RequestError';
import type { FileContent } from '../../../services/fileSharing/FileSharing';
import { RuleError } from '../../RuleError';
import { synchronize } from '../../sync/synchronize';
import { selectSyncStatus } from '../../sync/syncSelectors';
import type { AppThunk } from '../AppThunk';
import { getSaleNumber } from '../sales/getSaleNumber';
import { invoiceDraftRemoved, invoiceDraftSaved, type InvoiceBuyer } from './invoiceDraftsSlice';
import { invoiceRequestEnded, invoiceRequestStarted } from './invoiceRequestsSlice';

/** Shows the server's response at once, and pulls the sale's new invoice status. */
function applyInvoice(invoice: Invoice): AppThunk {
  return dispatch => {
    dispatch(api.util.upsertQueryEntries([{ endpointName: 'getInvoice', arg: { id: invoice.id }, value: invoice }]));
    void dispatch(synchronize());
  };
}

/** The server must first have the sale and the shop's latest details. Without `buyer`, a retry keeps its buyer. */
export function sendInvoiceRequest(saleId: string, buyer?: InvoiceBuyer): AppThunk<Promise<Invoice>> {
  return async (dispatch, getState) => {
    await dispatch(synchronize());
    const syncStatus = selectSyncStatus(getState(), 'sales', saleId);
    if (syncStatus !== 'synced') {
      const code = syncStatus === 'pending' ? NETWORK_ERROR_CODE : 'invoice_sale_unsynced';
      throw new RuleError(code, `The upload of sale ${saleId} is ${syncStatus}`);
    }
    const invoiceInput = { saleId, ...buyer };
    const invoice = await dispatch(api.endpoints.issueInvoice.initiate({ invoiceInput }, { track: false })).unwrap();
    dispatch(invoiceDraftRemoved(saleId));
    dispatch(applyInvoice(invoice));
    return invoice;
  };
}

/** Saves a draft first, which stays when the request fails. */
export function issueInvoice(sale: Sale, buyer: InvoiceBuyer): AppThunk<Promise<Invoice>> {
  return async (dispatch, _getState, { dependencies }) => {
    const savedAt = dependencies.clock.now().toISOString();
    dispatch(invoiceRequestStarted(sale.id));
    dispatch(
      invoiceDraftSaved({ saleId: sale.id, saleNumber: getSaleNumber(sale), totalVnd: sale.totalVnd, buyer, savedAt }),
    );
    try {
      return await dispatch(sendInvoiceRequest(sale.id, buyer));
    } finally {
      dispatch(invoiceRequestEnded(sale.id));
    }
  };
}

export function cancelInvoice(id: string): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(applyInvoice(await dispatch(api.endpoints.cancelInvoice.initiate({ id }, { track: false })).unwrap()));
  };
}

export type InvoiceFileKey = Pick<Invoice, 'id' | 'series' | 'number'>;

export function downloadInvoiceFile(
  { id, series, number }: InvoiceFileKey,
  format: 'pdf' | 'xml',
): AppThunk<Promise<FileContent>> {
  return downloadFile(`hoa-don-${series}-${number}.${format}`, `/invoices/${id}/${format}`);
}
