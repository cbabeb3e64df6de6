import { useMemo, useRef, useState } from 'react';
import type { TimelineEntry } from '../../domain/logbook/logEntry';
import { useQuery, type Query } from '../../hooks/useQuery';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/store';
import { loadTimelinePage } from '../../store/thunks/logbookThunks';

const PAGE_SIZE = 40;

interface Timeline extends Query<TimelineEntry[]> {
  loadNextPage(): void;
}

interface LaterPages {
  /** The read that these pages continue. A newer read replaces them. */
  firstRead: TimelineEntry[];
  entries: TimelineEntry[];
}

/** Loads entries by page. After a change, it reads again as many as were on screen. */
export function useTimeline(droneId: string | null): Timeline {
  const dispatch = useAppDispatch();
  const loadedCount = useRef(0);
  const isLoadingPage = useRef(false);
  const [laterPages, setLaterPages] = useState<LaterPages | null>(null);
  const readVisibleEntries = useMemo(
    (): AppThunk<Promise<TimelineEntry[]>> => thunkDispatch =>
      thunkDispatch(
        loadTimelinePage({
          droneId,
          limit: Math.max(loadedCount.current, PAGE_SIZE),
        }),
      ),
    [droneId],
  );
  const query = useQuery('logEntries', readVisibleEntries);
  const firstRead = query.data;
  const entries =
    laterPages && laterPages.firstRead === firstRead
      ? laterPages.entries
      : firstRead;

  async function loadNextPage(): Promise<void> {
    if (
      !firstRead ||
      !entries ||
      entries.length < PAGE_SIZE ||
      isLoadingPage.current
    ) {
      return;
    }
    isLoadingPage.current = true;
    try {
      const page = await dispatch(
        loadTimelinePage({ droneId, limit: PAGE_SIZE, after: entries.at(-1) }),
      );
      if (page.length > 0) {
        loadedCount.current = entries.length + page.length;
        setLaterPages({ firstRead, entries: [...entries, ...page] });
      }
    } catch {
      // Reading again from the top either succeeds or shows the failure with Retry.
      query.retry();
    } finally {
      isLoadingPage.current = false;
    }
  }

  return { ...query, data: entries, loadNextPage };
}
