import { nanoid } from '@reduxjs/toolkit';
import {
  DEFAULT_STRENGTH,
  type FoundFace,
  overlap,
  type Photo,
  PhotoError,
  type SearchOptions,
  selectFaces,
} from 'likeness-engine';
import type { Face, Project } from '../../types/model';
import type { Routes } from '../../types/navigation';
import type { Thunk } from '../rootReducer';
import { selectProjectOf } from '../selectors';
import { projectOpened, projectRemoved } from '../slices/projectsSlice';

const SAME_FACE_OVERLAP = 0.5;

export interface OpenProject {
  projectId: string;
  /** The caller releases it. */
  photo: Photo;
  /** The photo has changed since the project's faces were found. */
  wasEdited: boolean;
}

/** A face that is found again in its old place keeps its strength. */
function toFace(found: FoundFace, earlier: Face[] = []): Face {
  const same = earlier.find(({ box }) => overlap(box, found.box) > SAME_FACE_OVERLAP);
  const { strength = DEFAULT_STRENGTH, isRestored = false } = same ?? {};
  return { ...found, id: nanoid(), strength, isRestored };
}

function toProject(assetId: string, photo: Photo, faces: Face[], known?: Project): Project {
  const now = new Date().toISOString();
  const { id = nanoid(), createdAt = now } = known ?? {};
  const { width, height, isMonochrome, fingerprint } = photo;
  const facts = { width, height, isMonochrome, fingerprint };
  return { id, sourceAssetId: assetId, createdAt, lastOpenedAt: now, ...facts, faces };
}

/** Opens a photo's project, and makes it first if need be. Null when no face is found. */
export const openProject =
  (source: Routes['Detecting'], search: SearchOptions = {}): Thunk<Promise<OpenProject | null>> =>
  async (dispatch, getState, { engine, library }) => {
    const { assetId } = source;
    const known = selectProjectOf(getState(), assetId);
    const uri = source.uri ?? (await library.open(assetId)).uri;
    let photo: Photo | undefined;
    let opened: OpenProject | null = null;
    try {
      photo = await engine.open(uri);
      const isUnchanged = known?.fingerprint === photo.fingerprint;
      const faces = isUnchanged
        ? known.faces
        : selectFaces(await engine.detector.detect(uri, search), photo).map(found =>
            toFace(found, known?.faces),
          );
      if (search.signal?.aborted) {
        throw new PhotoError('cancelled');
      }
      if (faces.length > 0) {
        const project = toProject(assetId, photo, faces, known);
        dispatch(projectOpened(project));
        opened = { projectId: project.id, photo, wasEdited: Boolean(known) && !isUnchanged };
      }
      return opened;
    } finally {
      void library.close(uri);
      if (!opened) {
        photo?.release();
      }
      if (!selectProjectOf(getState(), assetId)) {
        void library.forget(assetId);
      }
    }
  };

export const removeProject =
  ({ id, sourceAssetId }: Project): Thunk =>
  (dispatch, _getState, { library }) => {
    dispatch(projectRemoved(id));
    void library.forget(sourceAssetId);
  };
