import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Tag } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Inline } from '../../../components/layout/Stack';
import { listAxisCurves, RateChart } from '../../../components/rates/RateChart';
import { RatesTable } from '../../../components/rates/RatesTable';
import { ValueRow } from '../../../components/ValueRows';
import { getRateCommandsUnavailableReason } from '../../../domain/cli/rateCommands';
import type { Drone } from '../../../domain/drone/drone';
import { areDefaultRates } from '../../../domain/rates/rates';
import { THROTTLE_EXPO_COLUMN } from '../../../domain/rates/rateTypes';
import { formatRateValue } from '../../../domain/rates/rateValues';
import { useSheet } from '../../../hooks/useSheet';
import { RateCommandsSheet } from '../../cli/RateCommandsSheet';

export function RatesCard({ drone }: { drone: Drone }): ReactElement {
  const commandsSheet = useSheet();
  const { rates, software } = drone;
  const unavailableReason = getRateCommandsUnavailableReason(software, rates);
  return (
    <Card
      title="Rates"
      accessory={
        <Inline>
          {areDefaultRates(rates) && <Tag label="Default" />}
          <Tag label={rates.rateType} />
        </Inline>
      }
    >
      <RatesTable rates={rates} />
      <RateChart curves={listAxisCurves(rates)} />
      <ValueRow
        label={THROTTLE_EXPO_COLUMN.label}
        value={formatRateValue(rates.throttleExpo, THROTTLE_EXPO_COLUMN)}
      />
      {unavailableReason === null ? (
        <>
          <Button
            variant="outline"
            icon="console-line"
            label="Copy rates for CLI"
            onPress={commandsSheet.open}
          />
          <RateCommandsSheet controller={commandsSheet} drone={drone} />
        </>
      ) : (
        <AppText variant="detail" color="foregroundMuted">
          {unavailableReason}
        </AppText>
      )}
    </Card>
  );
}
