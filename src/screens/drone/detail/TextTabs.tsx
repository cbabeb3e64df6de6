import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ValueRows } from '../../../components/ValueRows';
import type { Drone } from '../../../domain/drone/drone';
import { listComponentRows } from '../../../domain/drone/fieldRows';
import { EmptyTab } from './EmptyTab';

export function ComponentsTab({ drone }: { drone: Drone }): ReactElement {
  const rows = listComponentRows(drone);
  if (rows.some(row => row.value !== '')) {
    return <ValueRows rows={rows} />;
  }
  return (
    <EmptyTab
      droneId={drone.id}
      section="components"
      title="No components yet"
      message="List the motors, FC, ESC, VTX, camera, receiver, antenna and GPS, so you know what to order after a crash."
      actionLabel="Add components"
    />
  );
}

export function NotesTab({ drone }: { drone: Drone }): ReactElement {
  if (drone.notes !== '') {
    return (
      <Card>
        <AppText selectable>{drone.notes}</AppText>
      </Card>
    );
  }
  return (
    <EmptyTab
      droneId={drone.id}
      section="notes"
      title="No notes yet"
      message="Camera angle, UART wiring, favourite props: anything you would otherwise forget."
      actionLabel="Add notes"
    />
  );
}
