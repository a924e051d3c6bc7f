import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FREE_SAVES } from '../../config/limits';
import type { Counters, SaveRecord } from '../../types/model';

export const savesSlice = createSlice({
  name: 'saves',
  initialState: {
    counters: { freeSavesUsed: 0 } as Counters,
    records: {} as Record<string, SaveRecord>,
    isSaving: false,
  },
  reducers: {
    saveStarted(saves) {
      saves.isSaving = true;
    },
    saveFailed(saves) {
      saves.isSaving = false;
    },
    saveSucceeded(saves, { payload }: PayloadAction<{ record: SaveRecord; isFree: boolean }>) {
      saves.isSaving = false;
      saves.records[payload.record.id] = payload.record;
      if (payload.isFree) {
        saves.counters.freeSavesUsed = Math.min(FREE_SAVES, saves.counters.freeSavesUsed + 1);
      }
    },
  },
});

export const { saveStarted, saveFailed, saveSucceeded } = savesSlice.actions;
