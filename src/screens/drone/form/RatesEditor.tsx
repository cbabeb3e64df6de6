import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { listAxisCurves, RateChart } from '../../../components/rates/RateChart';
import { useShowToast } from '../../../components/Toast';
import type { Drone } from '../../../domain/drone/drone';
import {
  parseRatesInput,
  toRatesInput,
  type RatesInput,
} from '../../../domain/rates/ratesInput';
import { useLastDefined } from '../../../hooks/useLastDefined';
import { useSheet } from '../../../hooks/useSheet';
import { useAppSelector } from '../../../store/hooks';
import { selectDrones } from '../../../store/selectors/recordSelectors';
import { RatesPickerSheet } from '../RatesPickerSheet';
import { useDroneForm } from './formSession';
import { RateFields } from './RateFields';
import { RateTypeField } from './RateTypeField';

/** Follows the typing, and keeps the last valid curves while a value is incomplete. */
function LiveRateChart(): ReactElement {
  const input = useWatch({ control: useDroneForm().control, name: 'rates' });
  const rates = useLastDefined(
    useMemo(() => parseRatesInput(input) ?? undefined, [input]),
  );
  return <RateChart curves={rates ? listAxisCurves(rates) : []} />;
}

export function RatesEditor({ droneId }: { droneId: string }): ReactElement {
  const { setValue } = useDroneForm();
  const showToast = useShowToast();
  const pickerSheet = useSheet();
  const hasOtherDrones = useAppSelector(state =>
    selectDrones(state).some(drone => drone.id !== droneId),
  );

  function setRates(input: RatesInput): void {
    setValue('rates', input, { shouldDirty: true, shouldValidate: true });
  }

  function takeRates(source: Drone): void {
    setRates(toRatesInput(source.rates));
    showToast({ message: `Took the rates from ${source.name}` });
  }

  return (
    <Card title="Rates">
      <RateTypeField onChangeRates={setRates} />
      <LiveRateChart />
      <RateFields />
      {hasOtherDrones && (
        <Button
          variant="outline"
          icon="import"
          label="Take rates from another drone"
          onPress={pickerSheet.open}
        />
      )}
      <RatesPickerSheet
        controller={pickerSheet}
        title="Take rates from"
        excludedDroneId={droneId}
        onPick={takeRates}
      />
    </Card>
  );
}
