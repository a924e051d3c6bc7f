import { ASSISTED_STEP } from '../../config/limits';
import type { Thunk } from '../rootReducer';
import { selectFace } from '../selectors';
import { faceRestored, strengthSet } from '../slices/projectsSlice';
import { vibrate } from './haptics';

const notchOf = (strength: number) => Math.floor(strength / ASSISTED_STEP);

export const turnDial =
  (projectId: string, index: number, strength: number): Thunk =>
  (dispatch, getState) => {
    const face = selectFace(projectId, index)(getState());
    dispatch(strengthSet({ projectId, faceId: face.id, strength }));
    if (notchOf(strength) !== notchOf(face.strength)) {
      dispatch(vibrate('tick'));
    }
  };

export const restoreFace =
  (projectId: string, index: number): Thunk =>
  (dispatch, getState) => {
    dispatch(faceRestored({ projectId, faceId: selectFace(projectId, index)(getState()).id }));
    dispatch(vibrate('tick'));
  };
