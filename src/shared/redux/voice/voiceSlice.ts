import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import type { DraftLine, VoiceDraft } from './VoiceDraft';

interface VoiceState {
  draft: VoiceDraft | null;
  /** Stored, because Android reveals a denial only in its answer to a request. */
  isPermissionDenied: boolean;
}

const initialState: VoiceState = { draft: null, isPermissionDenied: false };

export const voiceSlice = createSlice({
  name: 'voice',
  initialState,
  reducers: {
    permissionChanged(state, { payload: { isDenied } }: PayloadAction<{ isDenied: boolean }>) {
      state.isPermissionDenied = isDenied;
    },
    transcriptReceived(state, { payload: transcript }: PayloadAction<string>) {
      state.draft = { transcript, lines: transcript.trim() === '' ? [] : null, isEdited: false };
    },
    /** A late response to a replaced or discarded transcript is ignored. */
    transcriptParsed(
      state,
      { payload: { transcript, lines } }: PayloadAction<{ transcript: string; lines: DraftLine[] }>,
    ) {
      if (state.draft?.transcript === transcript) {
        state.draft.lines ??= lines;
      }
    },
    /** A quantity of 0 or less removes the line, and removing the last line discards the draft. */
    draftLineChanged(state, { payload: changes }: PayloadAction<Pick<DraftLine, 'id'> & Partial<DraftLine>>) {
      if (state.draft?.lines) {
        const lines = state.draft.lines
          .map(line => (line.id === changes.id ? { ...line, ...changes } : line))
          .filter(line => line.qty > 0);
        state.draft = lines.length > 0 ? { ...state.draft, lines, isEdited: true } : null;
      }
    },
    /** Keeps a draft that waits for a connection or holds the owner's edits. */
    draftClosed(state) {
      if (state.draft?.lines && !state.draft.isEdited) {
        state.draft = null;
      }
    },
    draftDiscarded(state) {
      state.draft = null;
    },
  },
});

export const {
  permissionChanged,
  transcriptReceived,
  transcriptParsed,
  draftLineChanged,
  draftClosed,
  draftDiscarded,
} = voiceSlice.actions;

export function selectVoiceDraft(state: RootState): VoiceDraft | null {
  return state.local.voice.draft;
}

export function selectIsMicrophoneDenied(state: RootState): boolean {
  return state.local.voice.isPermissionDenied;
}
