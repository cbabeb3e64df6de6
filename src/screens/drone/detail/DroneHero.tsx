import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DividedRows } from '../../../components/Card';
import { DronePhoto } from '../../../components/drone/DronePhoto';
import {
  STATUS_APPEARANCES,
  StatusBadge,
} from '../../../components/drone/StatusBadge';
import { ChoiceRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { DRONE_STATUSES, type Drone } from '../../../domain/drone/drone';
import { formatDroneSubtitle } from '../../../domain/drone/fieldRows';
import { STATUS_LABELS } from '../../../domain/drone/labels';
import { getStatusReason } from '../../../domain/logbook/logSummary';
import { useSheet } from '../../../hooks/useSheet';
import { useAppSelector } from '../../../store/hooks';
import { selectLogSummary } from '../../../store/selectors/recordSelectors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/theme';
import { useDroneActions } from '../useDroneActions';

function StatusButton({ drone }: { drone: Drone }): ReactElement {
  const sheet = useSheet();
  const { changeStatus } = useDroneActions();
  return (
    <>
      <Touchable
        aria-label={`Status: ${STATUS_LABELS[drone.status]}`}
        onPress={sheet.open}
        style={styles.statusButton}
      >
        <StatusBadge hasMenu status={drone.status} />
      </Touchable>
      <Sheet controller={sheet} title="Status">
        <DividedRows>
          {DRONE_STATUSES.map(status => (
            <ChoiceRow
              key={status}
              role="radio"
              title={STATUS_LABELS[status]}
              {...STATUS_APPEARANCES[status]}
              isChecked={status === drone.status}
              onPress={() => sheet.close(() => changeStatus(drone, status))}
            />
          ))}
        </DividedRows>
      </Sheet>
    </>
  );
}

/** The photo, the name and the status, above the tabs. */
export const DroneHero = memo(function DroneHeroView({
  drone,
}: {
  drone: Drone;
}): ReactElement {
  const reason = useAppSelector(state =>
    getStatusReason(drone, selectLogSummary(state, drone.id)),
  );
  return (
    <View style={styles.hero}>
      <DronePhoto
        fileName={drone.photoUri}
        droneClass={drone.droneClass}
        label={`Photo of ${drone.name}`}
        style={styles.photo}
      />
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <AppText variant="display" role="heading">
            {drone.name}
          </AppText>
          <AppText variant="detail" color="foregroundMuted" numberOfLines={2}>
            {formatDroneSubtitle(drone)}
          </AppText>
        </View>
        <StatusButton drone={drone} />
      </View>
      {reason && (
        <AppText
          color={STATUS_APPEARANCES[drone.status].color}
          numberOfLines={3}
        >
          {reason}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  hero: { gap: SPACING.small, paddingBottom: SPACING.gap },
  photo: { aspectRatio: 16 / 9, marginBottom: 2, borderRadius: RADII.summary },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  title: { maxWidth: '100%' },
  statusButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
