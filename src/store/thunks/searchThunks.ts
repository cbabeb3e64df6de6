import { indexDrones } from '../../domain/fleet/searchDrones';
import { selectVisibleDrones } from '../selectors/fleetSelectors';
import type { AppThunk } from '../store';

/** Indexes the list while the keyboard opens, so that neither start nor the first keystroke pays for it. */
export function prepareSearch(): AppThunk<void> {
  return (_, getState) => indexDrones(selectVisibleDrones(getState()));
}
