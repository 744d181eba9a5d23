import { calculateInvoiceTotals, formatInvoiceNumber } from '@tiemloc/domain';
import { and, asc, desc, eq, isNull, lt, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { createNotFoundError } from '../../http/ApiError';
import { createPage } from '../../pagination';
import type { Invoice, InvoicePage, InvoicesQuery, InvoiceSummary } from './schemas';
import { invoices, type InvoiceRow } from './tables';

const INVOICE_PAGE_SIZE = 30;

export function matchInvoice({ shopId, id }: Pick<InvoiceRow, 'shopId' | 'id'>): SQL | undefined {
  return and(eq(invoices.shopId, shopId), eq(invoices.id, id));
}

function convertRowToSummary(row: InvoiceRow): InvoiceSummary {
  const { id, shopId, saleId, status, form, series, authorityCode, errorMessage, content } = row;
  const isIssued = row.issuedAt !== null;
  return {
    id,
    shopId,
    saleId,
    status,
    form,
    series,
    number: isIssued ? formatInvoiceNumber(row.number) : null,
    authorityCode,
    errorMessage,
    pdfUrl: isIssued ? `/invoices/${id}/pdf` : null,
    buyerName: content.buyer?.name ?? null,
    buyerTaxCode: content.buyer?.taxCode ?? null,
    buyerAddress: content.buyer?.address ?? null,
    ...calculateInvoiceTotals(content.lines),
    adjustmentReason: content.adjustment?.reason,
    issuedAt: row.issuedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getInvoiceRow(database: Queryable, shopId: string, id: string): Promise<InvoiceRow> {
  const [row] = await database.select().from(invoices).where(matchInvoice({ shopId, id }));
  if (!row) {
    throw createNotFoundError('Invoice', id);
  }
  return row;
}

export function listAdjustmentRows(database: Queryable, { shopId, id }: InvoiceRow): Promise<InvoiceRow[]> {
  return database
    .select()
    .from(invoices)
    .where(and(eq(invoices.shopId, shopId), eq(invoices.originalId, id)))
    .orderBy(asc(invoices.sequence));
}

export async function getInvoice(database: Queryable, shopId: string, id: string): Promise<Invoice> {
  const row = await getInvoiceRow(database, shopId, id);
  const adjustmentRows = await listAdjustmentRows(database, row);
  return {
    ...convertRowToSummary(row),
    lines: row.content.lines,
    adjustments: adjustmentRows.map(convertRowToSummary),
  };
}

/** Newest first, without adjustments. Only the two statuses whose counts stay small are counted. */
export async function getInvoicePage(
  database: Queryable,
  shopId: string,
  { status, cursor }: InvoicesQuery,
): Promise<InvoicePage> {
  const isListed = and(eq(invoices.shopId, shopId), isNull(invoices.originalId));
  const rows = await database
    .select()
    .from(invoices)
    .where(
      and(
        isListed,
        status === undefined ? undefined : eq(invoices.status, status),
        cursor === undefined ? undefined : lt(invoices.sequence, cursor),
      ),
    )
    .orderBy(desc(invoices.sequence))
    .limit(INVOICE_PAGE_SIZE + 1);
  const { pageRows, nextCursor } = createPage(rows, INVOICE_PAGE_SIZE, row => row.sequence);
  return {
    invoices: pageRows.map(convertRowToSummary),
    nextCursor,
    pendingCount: await database.$count(invoices, and(isListed, eq(invoices.status, 'pending'))),
    rejectedCount: await database.$count(invoices, and(isListed, eq(invoices.status, 'rejected'))),
  };
}
