import type { ReactElement } from 'react';
import { RowGroup, Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { formatTimestamp } from '../../domain/dates';
import { formatCount } from '../../domain/formatting';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation } from '../../navigation/routes';
import { listSafetyBackups } from '../../store/thunks/backupThunks';

const TITLE = 'Undo a restore';
const LIST_SAFETY_BACKUPS = listSafetyBackups();

/** Lists the fleets that Replace all has replaced. Choosing one runs the ordinary import. */
export function UndoRestoreSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const query = useQuery('safetyBackups', LIST_SAFETY_BACKUPS);
  if (query.hasFailed) {
    return (
      <Section title={TITLE}>
        <QueryFallback query={query} />
      </Section>
    );
  }
  if (!query.data?.length) {
    return null;
  }
  return (
    <RowGroup title={TITLE}>
      {query.data.map(({ path, createdAt, droneCount }) => (
        <ListRow
          key={path}
          title={`Your fleet of ${formatCount(droneCount, 'drone')}`}
          detail={`Replaced ${formatTimestamp(createdAt)}`}
          icon="backup-restore"
          onPress={() =>
            navigation.navigate('ImportBackup', { path, isPickedFile: false })
          }
        />
      ))}
    </RowGroup>
  );
}
