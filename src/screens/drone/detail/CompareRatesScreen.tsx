import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Screen, ScreenHeader } from '../../../components/layout/Screen';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { RateOverlay } from '../../../components/rates/RateOverlay';
import { useSheet } from '../../../hooks/useSheet';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectDrone } from '../../../store/selectors/recordSelectors';
import { RatesPickerSheet } from '../RatesPickerSheet';

export function CompareRatesScreen({
  route,
  navigation,
}: ScreenProps<'CompareRates'>): ReactElement | null {
  const { droneId, otherDroneId } = route.params;
  const drone = useAppSelector(state => selectDrone(state, droneId));
  const otherDrone = useAppSelector(state => selectDrone(state, otherDroneId));
  const pickerSheet = useSheet();
  if (!drone || !otherDrone) {
    return null;
  }
  return (
    <Screen header={<ScreenHeader title="Compare rates" />}>
      <ScreenScrollView>
        <Card>
          <RateOverlay
            first={{ label: drone.name, rates: drone.rates }}
            second={{ label: otherDrone.name, rates: otherDrone.rates }}
          />
        </Card>
        <Button
          variant="outline"
          icon="swap-horizontal"
          label="Compare with another drone"
          onPress={pickerSheet.open}
        />
      </ScreenScrollView>
      <RatesPickerSheet
        controller={pickerSheet}
        title="Compare with"
        excludedDroneId={droneId}
        onPick={other => navigation.setParams({ otherDroneId: other.id })}
      />
    </Screen>
  );
}
