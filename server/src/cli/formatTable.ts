import { formatDate, getBusinessDate, getBusinessTime } from '@tiemloc/domain';

type Cell = string | number | boolean | null | undefined;

/** Owners write some of the text. A control character in it could break the row or drive the terminal. */
function formatCell(cell: Cell): string {
  return String(cell ?? '-').replace(/\p{Control}+/gu, ' ');
}

/** `columns` maps each heading to the function that returns its cell. */
export function formatTable<Row>(rows: readonly Row[], columns: Record<string, (row: Row) => Cell>): string {
  if (rows.length === 0) {
    return 'No results.';
  }
  const headings = Object.keys(columns);
  const cellRows = rows.map(row => Object.values(columns).map(getCell => formatCell(getCell(row))));
  const widths = headings.map((heading, index) =>
    cellRows.reduce((width, cells) => Math.max(width, cells[index]?.length ?? 0), heading.length),
  );
  const formatLine = (cells: string[]): string =>
    cells
      .map((cell, index) => cell.padEnd(widths[index] ?? 0))
      .join('  ')
      .trimEnd();
  return [headings, ...cellRows].map(formatLine).join('\n');
}

/** Ends a page's table with the option that lists the next page, if there is one. */
export function appendNextCursor(table: string, label: string, nextCursor: number | null): string {
  return nextCursor === null ? table : `${table}\n${label}: --cursor ${nextCursor}`;
}

/** Formats as DD/MM/YYYY HH:mm in Vietnam. */
export function formatInstant(instant: Date | string): string {
  return `${formatDate(getBusinessDate(instant))} ${getBusinessTime(instant)}`;
}
