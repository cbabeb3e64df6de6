import { useMemo, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, DividedRows } from '../../components/Card';
import { Columns } from '../../components/layout/Stack';
import { QueryFallback } from '../../components/QueryFallback';
import { ValueRow } from '../../components/ValueRows';
import type { Drone } from '../../domain/drone/drone';
import {
  getServiceStatus,
  listFlightTotalRows,
} from '../../domain/logbook/logSummary';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector, useToday } from '../../store/hooks';
import { selectLogSummary } from '../../store/selectors/recordSelectors';
import { loadTimelinePage } from '../../store/thunks/logbookThunks';
import { EntryRow } from './EntryRow';
import { ServiceLabel } from './ServiceLabel';
import { useOpenNewEntry } from './useOpenNewEntry';

const LATEST_ENTRY_COUNT = 3;

/** A drone's totals and latest entries, for the General tab. */
export function LogbookCard({ drone }: { drone: Drone }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const droneId = drone.id;
  const summary = useAppSelector(state => selectLogSummary(state, droneId));
  const query = useQuery(
    'logEntries',
    useMemo(
      () => loadTimelinePage({ droneId, limit: LATEST_ENTRY_COUNT }),
      [droneId],
    ),
  );
  const service = getServiceStatus(drone, summary, today);
  const openNewEntry = useOpenNewEntry(drone);

  return (
    <Card title="Logbook" accessory={service && <ServiceLabel {...service} />}>
      <DividedRows>
        {listFlightTotalRows(drone, summary, today).map(row => (
          <ValueRow key={row.label} {...row} />
        ))}
        {query.data?.map(entry => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </DividedRows>
      {query.hasFailed && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <AppText variant="detail" color="foregroundMuted">
          Flights, crashes, repairs and part changes appear here.
        </AppText>
      )}
      <Columns>
        <Button variant="outline" label="Add entry" onPress={openNewEntry} />
        <Button
          variant="outline"
          label="Timeline"
          onPress={() => navigation.navigate('Logbook', { droneId })}
        />
      </Columns>
    </Card>
  );
}
