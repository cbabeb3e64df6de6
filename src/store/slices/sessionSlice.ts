import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getToday, type CalendarDate } from '../../domain/dates';
import type { DroneDraft } from '../../domain/drone/droneDraft';
import type { ErrorDescription } from '../../domain/errors';
import { filtersCleared } from './preferencesSlice';

export type StartupState =
  | { status: 'loading' }
  | { status: 'ready' }
  | { status: 'failed'; error: ErrorDescription };

/** State that is not persisted. */
interface SessionState {
  startup: StartupState;
  /** A draft from the previous run that has not been offered yet. */
  recoveredDraft: DroneDraft | null;
  searchText: string;
  today: CalendarDate;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({
    startup: { status: 'loading' },
    recoveredDraft: null,
    searchText: '',
    today: getToday(),
  }),
  reducers: {
    startupChanged(state, { payload }: PayloadAction<StartupState>) {
      state.startup = payload;
    },
    recoveredDraftChanged(
      state,
      { payload }: PayloadAction<DroneDraft | null>,
    ) {
      state.recoveredDraft = payload;
    },
    searchTextChanged(state, { payload }: PayloadAction<string>) {
      state.searchText = payload;
    },
    todayChanged(state, { payload }: PayloadAction<CalendarDate>) {
      state.today = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(filtersCleared, state => {
      state.searchText = '';
    }),
});

export const {
  startupChanged,
  recoveredDraftChanged,
  searchTextChanged,
  todayChanged,
} = sessionSlice.actions;
