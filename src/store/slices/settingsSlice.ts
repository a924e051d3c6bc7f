import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../../types/model';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { largeText: false, haptics: true } as Settings,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
