import { useEffect, useState } from 'react';
import type { OnDemandCollection } from '../domain/recordChanges';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { AppThunk } from '../store/store';

export interface Query<Data> {
  /** undefined until the first read has finished. Stays in place during later reads. */
  data: Data | undefined;
  hasFailed: boolean;
  retry(): void;
}

/** Runs a memoized read thunk, and runs it again whenever the collection changes. */
export function useQuery<Data>(
  collection: OnDemandCollection,
  thunk: AppThunk<Promise<Data>>,
): Query<Data> {
  const dispatch = useAppDispatch();
  const revision = useAppSelector(state => state.records.revisions[collection]);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ data?: Data; hasFailed: boolean }>({
    hasFailed: false,
  });

  useEffect(() => {
    let isCurrent = true;
    dispatch(thunk).then(
      data => isCurrent && setResult({ data, hasFailed: false }),
      () => isCurrent && setResult({ hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, thunk, revision, attemptCount]);

  return {
    data: result.data,
    hasFailed: result.hasFailed,
    retry: () => setAttemptCount(count => count + 1),
  };
}
