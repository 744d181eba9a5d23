import type { DateRange } from '@tiemloc/domain';
import { downloadFile } from '../../api/downloadFile';
import type { AppThunk } from '../AppThunk';
import { selectToday } from '../device/deviceSlice';
import { countUnsyncedAfterSync } from '../session/signOut';

const EXPORT_TIMEOUT_MS = 2 * 60_000;
const fileNamePrefixes = { items: 'hang-hoa', sales: 'ban-hang', debts: 'so-no' };

export type ExportKind = keyof typeof fileNamePrefixes;

/** `month` applies to sales. Resolves to the number of unsynced entries, which the file lacks. */
export function shareExport(kind: ExportKind, month?: DateRange): AppThunk<Promise<number>> {
  return async (dispatch, getState, { dependencies }) => {
    const unsyncedCount = await dispatch(countUnsyncedAfterSync());
    const name = `${fileNamePrefixes[kind]}-${month?.from.slice(0, 7) ?? selectToday(getState())}.xlsx`;
    const params = month && { from: month.from, to: month.to };
    const file = await dispatch(downloadFile(name, `/exports/${kind}`, params, EXPORT_TIMEOUT_MS));
    await dependencies.fileSharing.shareFile(file);
    return unsyncedCount;
  };
}
