import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
} from '../../domain/preferences/preferences';
import { recordsChanged } from '../recordActions';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesLoaded: (_, { payload }: PayloadAction<Preferences>) => payload,
    preferencesChanged(
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) {
      Object.assign(state, payload);
    },
    filtersCleared(state) {
      state.statusFilter = [];
      state.classFilter = [];
    },
  },
  extraReducers: builder =>
    builder.addCase(recordsChanged, (state, { meta }) => {
      state.firstUnsavedChangeAt ??= meta.changedAt;
    }),
});

export const { preferencesLoaded, preferencesChanged, filtersCleared } =
  preferencesSlice.actions;
