import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Drone } from '../../domain/drone/drone';
import type { SheetController } from '../../hooks/useSheet';
import { useAppSelector } from '../../store/hooks';
import { selectDronesByName } from '../../store/selectors/recordSelectors';
import { ListRow } from '../ListRow';
import { Sheet, SheetList } from '../Sheet';
import { DronePhoto } from './DronePhoto';

export interface DronePickerSheetProps {
  controller: SheetController;
  title: string;
  excludedDroneId?: string;
  describeDrone(drone: Drone): string;
  onPick(drone: Drone): void;
}

function DroneList({
  controller,
  excludedDroneId,
  describeDrone,
  onPick,
}: DronePickerSheetProps): ReactElement {
  const drones = useAppSelector(selectDronesByName).filter(
    drone => drone.id !== excludedDroneId,
  );
  return (
    <SheetList
      data={drones}
      renderItem={({ item }) => (
        <ListRow
          title={item.name}
          detail={describeDrone(item)}
          trailing={
            <DronePhoto
              fileName={item.photoUri}
              droneClass={item.droneClass}
              label={`Photo of ${item.name}`}
              style={styles.photo}
            />
          }
          onPress={() => controller.close(() => onPick(item))}
        />
      )}
    />
  );
}

export function DronePickerSheet(props: DronePickerSheetProps): ReactElement {
  return (
    <Sheet hasList controller={props.controller} title={props.title}>
      <DroneList {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { width: 44, height: 44 },
});
