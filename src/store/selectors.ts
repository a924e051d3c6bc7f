import { createSelector } from '@reduxjs/toolkit';
import { FREE_SAVES } from '../config/limits';
import type { RootState } from './rootReducer';

export const selectIsPro = (state: RootState) => state.entitlement.isPro;

export const selectSavesLeft = (state: RootState) =>
  FREE_SAVES - state.saves.counters.freeSavesUsed;

export const selectCanSave = (state: RootState) => selectIsPro(state) || selectSavesLeft(state) > 0;

export const selectProjectOf = (state: RootState, assetId: string) =>
  Object.values(state.projects).find(project => project.sourceAssetId === assetId);

export const selectRecentProjects = createSelector(
  (state: RootState) => state.projects,
  projects => Object.values(projects).sort((a, b) => (a.lastOpenedAt < b.lastOpenedAt ? 1 : -1)),
);

export const selectMessages = createSelector(
  (state: RootState) => state.outbox.messages,
  messages => Object.values(messages).sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
);

export const selectFacesOf = (projectId: string) => (state: RootState) =>
  state.projects[projectId].faces;

export const selectFace = (projectId: string, index: number) => (state: RootState) =>
  state.projects[projectId].faces[index - 1];
