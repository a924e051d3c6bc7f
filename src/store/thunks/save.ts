import { nanoid } from '@reduxjs/toolkit';
import type { OnProgress, Photo } from 'likeness-engine';
import type { Thunk } from '../rootReducer';
import { selectCanSave, selectIsPro } from '../selectors';
import { saveFailed, saveStarted, saveSucceeded } from '../slices/savesSlice';
import { vibrate } from './haptics';

export type SaveOutcome = 'saved' | 'needs-pro' | 'already-saving';

/** Rejects, at no cost to the user, when the photo was not written. */
export const savePhoto =
  (projectId: string, photo: Photo, onProgress?: OnProgress): Thunk<Promise<SaveOutcome>> =>
  async (dispatch, getState, { library }) => {
    const state = getState();
    if (state.saves.isSaving) {
      return 'already-saving';
    }
    if (!selectCanSave(state)) {
      return 'needs-pro';
    }
    dispatch(saveStarted());
    let assetId: string;
    try {
      const png = await photo.render(state.projects[projectId].faces, onProgress);
      assetId = await library.save(png.uri).finally(png.release);
    } catch (error) {
      dispatch(saveFailed());
      throw error;
    }
    const record = { id: nanoid(), projectId, savedAt: new Date().toISOString(), assetId };
    dispatch(saveSucceeded({ record, isFree: !selectIsPro(state) }));
    dispatch(vibrate('success'));
    return 'saved';
  };
