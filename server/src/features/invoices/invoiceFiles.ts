import { formatInvoiceNumber } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { mimeTypes, type FileDownload } from '../../http/fileResponse';
import { getInvoiceRow } from './findInvoices';
import type { InvoiceKey } from './InvoiceDocument';
import { matchSequence } from './invoiceNumbers';
import { renderInvoicePdf, type PrintedInvoice } from './pdf/renderInvoicePdf';
import { invoiceArchive } from './tables';

export const XML_MIME_TYPE = 'application/xml';

export async function getArchivedXml(database: Queryable, key: InvoiceKey): Promise<string> {
  const [row] = await database
    .select({ xml: invoiceArchive.xml })
    .from(invoiceArchive)
    .where(and(matchSequence(invoiceArchive, key), eq(invoiceArchive.number, key.number)));
  if (!row) {
    throw createNotFoundError('Archived invoice', `${key.series} ${key.number}`);
  }
  return row.xml;
}

/** A buyer may receive an invoice only after it has the authority's code. */
async function getIssuedInvoice(database: Queryable, shopId: string, id: string): Promise<PrintedInvoice> {
  const { authorityCode, issuedAt, status, ...row } = await getInvoiceRow(database, shopId, id);
  if (authorityCode === null || issuedAt === null) {
    throw new ApiError(409, 'invoice_not_issued', `Invoice ${id} is ${status}, so it has no file`);
  }
  return { ...row, authorityCode, issuedAt, isCancelled: status === 'cancelled' };
}

function getFileName({ series, number }: InvoiceKey, extension: string): string {
  return `hoa-don-${series}-${formatInvoiceNumber(number)}.${extension}`;
}

export async function getInvoicePdf(database: Queryable, shopId: string, id: string): Promise<FileDownload> {
  const invoice = await getIssuedInvoice(database, shopId, id);
  return { name: getFileName(invoice, 'pdf'), mimeType: mimeTypes.pdf, content: await renderInvoicePdf(invoice) };
}

export async function getInvoiceXml(database: Queryable, shopId: string, id: string): Promise<FileDownload> {
  const invoice = await getIssuedInvoice(database, shopId, id);
  const content = Buffer.from(await getArchivedXml(database, invoice));
  return { name: getFileName(invoice, 'xml'), mimeType: XML_MIME_TYPE, content };
}
