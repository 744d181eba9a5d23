import { recordOperation } from '../../sync/recordOperation';
import type { AppThunk } from '../AppThunk';
import { cartSourceChanged, lineAdded } from '../counter/counterSlice';
import { editCart } from '../counter/editCart';
import { draftDiscarded, selectVoiceDraft } from './voiceSlice';

function saveAlias(phrase: string, itemId: string): AppThunk<Promise<void>> {
  return recordOperation({
    request: { endpoint: 'saveVoiceAlias', args: { voiceAlias: { phrase, itemId } } },
    // Only the parser reads aliases, so no field of the item changes.
    patches: [{ collection: 'items', id: itemId, set: {} }],
    label: phrase,
  });
}

/** Moves the draft into the cart and records the owner's corrections. It works offline. */
export function confirmDraft(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const lines = selectVoiceDraft(getState())?.lines;
    if (!lines) {
      return;
    }
    for (const { id, spokenName, suggestions, needsPrice, isCorrected, ...cartLine } of lines) {
      dispatch(editCart(lineAdded(cartLine)));
    }
    dispatch(editCart(cartSourceChanged('voice')));
    dispatch(draftDiscarded());
    for (const { isCorrected, itemId, spokenName } of lines) {
      if (isCorrected && itemId !== null) {
        await dispatch(saveAlias(spokenName, itemId));
      }
    }
  };
}
