import { api } from '../../api/generated';
import { synchronize } from '../../sync/synchronize';
import type { AppThunk } from '../AppThunk';
import { selectItem } from '../items/itemSelectors';
import type { RootState } from '../rootReducer';
import { createDraftLine } from './VoiceDraft';
import { transcriptParsed } from './voiceSlice';

/** Pending aliases count too, because each patches its item. */
function selectHasPendingItems(state: RootState): boolean {
  return state.sync.outbox.some(
    ({ status, patches }) => status === 'pending' && patches.some(patch => patch.collection === 'items'),
  );
}

/** Fills in the lines of the draft that holds `transcript`. A failure leaves the draft as it is. */
export function parseDraft(transcript: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectHasPendingItems(getState())) {
      await dispatch(synchronize());
    }
    const { lines } = await dispatch(
      api.endpoints.parseVoiceOrder.initiate({ voiceTranscript: { transcript } }, { track: false }),
    ).unwrap();
    // Another phone may have added an item since the last pull.
    if (lines.some(({ itemId }) => itemId !== null && !selectItem(getState(), itemId))) {
      await dispatch(synchronize());
    }
    const draftLines = lines.map(line => createDraftLine(line, selectItem(getState(), line.itemId ?? '')));
    dispatch(transcriptParsed({ transcript, lines: draftLines }));
  };
}
