import { useMemo, useState, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import type { Drone } from '../../domain/drone/drone';
import { usePlatform } from '../../hooks/usePlatform';
import { useSheet } from '../../hooks/useSheet';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectDrones } from '../../store/selectors/recordSelectors';
import { LogFlightSheet } from '../logbook/LogFlightSheet';
import type { DroneCardHandlers } from './DroneCard';
import { DroneMenuSheet } from './DroneMenuSheet';
import { EmptyFleet } from './EmptyFleet';
import { FleetHeader } from './FleetHeader';
import { FleetList } from './FleetList';
import { useDraftRecovery } from './useDraftRecovery';

export function FleetScreen({
  navigation,
}: ScreenProps<'Fleet'>): ReactElement {
  const { haptics } = usePlatform();
  const hasDrones = useAppSelector(state => selectDrones(state).length > 0);
  const [activeDrone, setActiveDrone] = useState<Drone | null>(null);
  const menuSheet = useSheet();
  const flightSheet = useSheet();
  const { open: openMenuSheet } = menuSheet;
  const { open: openFlightSheet } = flightSheet;
  useDraftRecovery();

  // Stable, so that opening a sheet re-renders no card.
  const cardHandlers = useMemo<DroneCardHandlers>(
    () => ({
      onOpen: drone =>
        navigation.navigate('DroneDetail', { droneId: drone.id }),
      onOpenMenu(drone) {
        haptics.triggerEffect('longPress');
        setActiveDrone(drone);
        openMenuSheet();
      },
      onLogFlight(drone) {
        setActiveDrone(drone);
        openFlightSheet();
      },
    }),
    [navigation, haptics, openMenuSheet, openFlightSheet],
  );

  return (
    <Screen header={<FleetHeader />}>
      {hasDrones ? <FleetList cardHandlers={cardHandlers} /> : <EmptyFleet />}
      {activeDrone && (
        <DroneMenuSheet controller={menuSheet} drone={activeDrone} />
      )}
      {activeDrone && (
        <LogFlightSheet controller={flightSheet} drone={activeDrone} />
      )}
    </Screen>
  );
}
