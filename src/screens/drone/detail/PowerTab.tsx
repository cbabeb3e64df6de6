import type { ReactElement } from 'react';
import { ValueRows } from '../../../components/ValueRows';
import type { Drone } from '../../../domain/drone/drone';
import { listPowerRows } from '../../../domain/drone/fieldRows';
import { FittingPacksCard } from '../../batteries/FittingPacksCard';
import { EmptyTab } from './EmptyTab';

export function PowerTab({ drone }: { drone: Drone }): ReactElement {
  return (
    <>
      {drone.power.cells === null && (
        <EmptyTab
          droneId={drone.id}
          section="power"
          title="No battery set yet"
          message="Add the cell count, capacity and connector to see which of your packs fit."
          actionLabel="Add battery details"
        />
      )}
      <ValueRows rows={listPowerRows(drone)} />
      {drone.power.cells !== null && <FittingPacksCard power={drone.power} />}
    </>
  );
}
