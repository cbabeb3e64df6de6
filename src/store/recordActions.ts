import { createAction } from '@reduxjs/toolkit';
import { getCurrentTimestamp } from '../domain/dates';
import type { LoadedRecords, RecordChanges } from '../domain/recordChanges';

// SQLite is the source of truth: these actions follow a read or a committed write.

export const recordsLoaded = createAction<LoadedRecords>('records/loaded');

export const recordsChanged = createAction(
  'records/changed',
  (changes: RecordChanges) => ({
    payload: changes,
    meta: { changedAt: getCurrentTimestamp() },
  }),
);
