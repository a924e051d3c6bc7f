import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/types';
import { entitlementSlice } from './slices/entitlementSlice';
import { outboxSlice } from './slices/outboxSlice';
import { projectsSlice } from './slices/projectsSlice';
import { savesSlice } from './slices/savesSlice';
import { settingsSlice } from './slices/settingsSlice';

export const rootReducer = combineSlices(
  projectsSlice,
  savesSlice,
  entitlementSlice,
  settingsSlice,
  outboxSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
