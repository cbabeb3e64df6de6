import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import type { Drone } from '../../domain/drone/drone';
import { formatCount } from '../../domain/formatting';
import {
  createEntry,
  FLIGHT_PACK_RANGE,
  type TimelineEntry,
} from '../../domain/logbook/logEntry';
import type { SheetController } from '../../hooks/useSheet';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/theme';
import { PackChips } from './PackChips';
import { useLogFlight } from './useAddEntry';

const ONE_PACK = { count: 1, packIds: [] as string[] };

/** Logs today's flight: one pack with one tap, or more with the stepper and the pack chips. */
export function LogFlightSheet({
  controller,
  drone,
}: {
  controller: SheetController;
  drone: Drone;
}): ReactElement {
  const navigation = useAppNavigation();
  const logFlight = useLogFlight();
  const [{ count, packIds }, setSelection] = useState(ONE_PACK);
  const isClosed = controller.phase === 'closed';
  const minimumCount = Math.max(packIds.length, FLIGHT_PACK_RANGE.min);
  const packCount = Math.max(count, minimumCount);
  const createFlight = (): TimelineEntry =>
    createEntry(drone.id, 'flight', { packCount, packIds });

  useEffect(() => {
    if (isClosed) {
      setSelection(ONE_PACK);
    }
  }, [isClosed]);

  const stepperProps = { color: 'accent', fillColor: 'accentSurface' } as const;
  return (
    <Sheet
      controller={controller}
      title={drone.name}
      footer={
        <>
          <Button
            variant="link"
            label="Add time, date or note"
            onPress={() =>
              controller.close(() =>
                navigation.navigate('EntryForm', {
                  entry: createFlight(),
                  isNew: true,
                }),
              )
            }
          />
          <Button
            label={`Log ${formatCount(packCount, 'pack')}`}
            icon="check"
            onPress={() => controller.close(() => logFlight(createFlight()))}
          />
        </>
      }
    >
      <View style={styles.stepper}>
        <IconButton
          {...stepperProps}
          label="One pack fewer"
          icon="minus"
          isDisabled={packCount <= minimumCount}
          onPress={() => setSelection({ count: packCount - 1, packIds })}
        />
        <View accessible aria-live="polite" style={styles.count}>
          <AppText variant="display">{packCount}</AppText>
          <AppText variant="detail" color="foregroundMuted">
            {packCount === 1 ? 'pack flown' : 'packs flown'}
          </AppText>
        </View>
        <IconButton
          {...stepperProps}
          label="One pack more"
          icon="plus"
          isDisabled={packCount >= FLIGHT_PACK_RANGE.max}
          onPress={() => setSelection({ count: packCount + 1, packIds })}
        />
      </View>
      <PackChips
        droneId={drone.id}
        packIds={packIds}
        onChange={ids =>
          setSelection({ count, packIds: ids.slice(0, FLIGHT_PACK_RANGE.max) })
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.small,
  },
  count: { flexShrink: 1, minWidth: 120, alignItems: 'center' },
});
