import type { ReactElement } from 'react';
import { DividedRows } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { DRONE_STATUSES, type Drone } from '../../domain/drone/drone';
import { STATUS_LABELS } from '../../domain/drone/labels';
import { createEntry } from '../../domain/logbook/logEntry';
import type { SheetController } from '../../hooks/useSheet';
import { useAppNavigation } from '../../navigation/routes';
import { useDroneActions } from '../drone/useDroneActions';
import { useLogFlight } from '../logbook/useAddEntry';
import { useOpenNewEntry } from '../logbook/useOpenNewEntry';

/** The long-press menu of a card. */
export function DroneMenuSheet({
  controller,
  drone,
}: {
  controller: SheetController;
  drone: Drone;
}): ReactElement {
  const navigation = useAppNavigation();
  const { duplicateDrone, deleteDrone, changeStatus } = useDroneActions();
  const logFlight = useLogFlight();
  const openNewEntry = useOpenNewEntry(drone);
  const { close } = controller;
  return (
    <Sheet controller={controller} title={drone.name}>
      <ChipGroup label="Status">
        {DRONE_STATUSES.map(status => (
          <Chip
            key={status}
            role="radio"
            label={STATUS_LABELS[status]}
            isSelected={status === drone.status}
            onPress={() => close(() => changeStatus(drone, status))}
          />
        ))}
      </ChipGroup>
      <DividedRows>
        <ListRow
          title="Log flight"
          detail="One pack, today"
          icon="notebook-plus-outline"
          trailing={null}
          onPress={() =>
            close(() => logFlight(createEntry(drone.id, 'flight')))
          }
        />
        <ListRow
          title="Log crash or repair"
          icon="wrench-outline"
          trailing={null}
          onPress={() => close(openNewEntry)}
        />
        <ListRow
          title="Edit"
          icon="pencil-outline"
          trailing={null}
          onPress={() =>
            close(() => navigation.navigate('DroneForm', { droneId: drone.id }))
          }
        />
        <ListRow
          title="Duplicate"
          icon="content-copy"
          trailing={null}
          onPress={() => close(() => duplicateDrone(drone))}
        />
        <ListRow
          title="Delete"
          icon="trash-can-outline"
          color="danger"
          trailing={null}
          onPress={() => close(() => deleteDrone(drone))}
        />
      </DividedRows>
    </Sheet>
  );
}
