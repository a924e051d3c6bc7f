import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Face, Project } from '../../types/model';

type Projects = Record<string, Project>;
interface FaceAddress {
  projectId: string;
  faceId: string;
}

function change(projects: Projects, { projectId, faceId }: FaceAddress, changes: Partial<Face>) {
  const face = projects[projectId]?.faces.find(({ id }) => id === faceId);
  if (face) {
    Object.assign(face, changes);
  }
}

export const projectsSlice = createSlice({
  name: 'projects',
  initialState: {} as Projects,
  reducers: {
    projectOpened(projects, { payload }: PayloadAction<Project>) {
      projects[payload.id] = payload;
    },
    projectRemoved(projects, { payload }: PayloadAction<string>) {
      delete projects[payload];
    },
    strengthSet(projects, { payload }: PayloadAction<FaceAddress & { strength: number }>) {
      change(projects, payload, { strength: payload.strength, isRestored: false });
    },
    faceRestored(projects, { payload }: PayloadAction<FaceAddress>) {
      change(projects, payload, { strength: 0, isRestored: true });
    },
  },
});

export const { projectOpened, projectRemoved, strengthSet, faceRestored } = projectsSlice.actions;
