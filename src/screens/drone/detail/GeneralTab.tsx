import type { ReactElement } from 'react';
import { FigureTiles, ValueRows } from '../../../components/ValueRows';
import type { Drone } from '../../../domain/drone/drone';
import {
  listGeneralRows,
  listKeyFigureRows,
} from '../../../domain/drone/fieldRows';
import { usePreference } from '../../../store/hooks';
import { LogbookCard } from '../../logbook/LogbookCard';

export function GeneralTab({ drone }: { drone: Drone }): ReactElement {
  const weightUnit = usePreference('weightUnit');
  return (
    <>
      <FigureTiles rows={listKeyFigureRows(drone, weightUnit)} />
      <ValueRows rows={listGeneralRows(drone)} />
      <LogbookCard drone={drone} />
    </>
  );
}
