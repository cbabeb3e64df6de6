import type { ReactElement } from 'react';
import { STATUS_APPEARANCES } from '../../components/drone/StatusBadge';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { formatRelativeDate } from '../../domain/dates';
import { joinParts, truncateText } from '../../domain/formatting';
import { formatEntryTitle } from '../../domain/logbook/entryLabels';
import type { EntryKind, TimelineEntry } from '../../domain/logbook/logEntry';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector, useToday } from '../../store/hooks';
import {
  selectDrone,
  selectPacks,
} from '../../store/selectors/recordSelectors';
import type { ColorName } from '../../theme/theme';

const NOTE_PREVIEW_LENGTH = 160;

export const ENTRY_APPEARANCES: Record<
  EntryKind,
  { icon: IconName; color: ColorName }
> = {
  flight: { icon: 'quadcopter', color: 'accent' },
  crash: { icon: 'alert-decagram', color: 'danger' },
  repair: { icon: 'wrench', color: 'success' },
  partChange: { icon: 'swap-horizontal', color: 'warning' },
  note: { icon: 'note-text-outline', color: 'foregroundMuted' },
  statusChange: { icon: 'flag-outline', color: 'foregroundMuted' },
};

function formatNotePreview(note: string): string {
  const preview = truncateText(note, NOTE_PREVIEW_LENGTH);
  return preview === note ? note : `${preview}…`;
}

export function EntryRow({
  entry,
  showsDroneName = false,
}: {
  entry: TimelineEntry;
  showsDroneName?: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const droneName = useAppSelector(
    state => selectDrone(state, entry.droneId)?.name ?? null,
  );
  const packLabels = useAppSelector(state =>
    selectPacks(state)
      .filter(pack => entry.packIds.includes(pack.id))
      .map(pack => pack.label)
      .join(', '),
  );
  const facts = joinParts([
    showsDroneName && droneName,
    formatRelativeDate(entry.date, today),
    packLabels,
  ]);
  return (
    <ListRow
      title={formatEntryTitle(entry)}
      detail={entry.note ? `${facts}\n${formatNotePreview(entry.note)}` : facts}
      {...(entry.status
        ? STATUS_APPEARANCES[entry.status]
        : ENTRY_APPEARANCES[entry.kind])}
      onPress={() => navigation.navigate('EntryForm', { entry, isNew: false })}
    />
  );
}
