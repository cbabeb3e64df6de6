import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, RowGroup } from '../../../components/Card';
import { Columns } from '../../../components/layout/Stack';
import { ListRow } from '../../../components/ListRow';
import type { Drone } from '../../../domain/drone/drone';
import { createFormValues } from '../../../domain/drone/droneForm';
import { formatPwmSetting } from '../../../domain/drone/fieldRows';
import { FIELD_LABELS, formatFirmware } from '../../../domain/drone/labels';
import { EMPTY_VALUE } from '../../../domain/formatting';
import { useSheet } from '../../../hooks/useSheet';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppSelector, usePreference } from '../../../store/hooks';
import { selectDrones } from '../../../store/selectors/recordSelectors';
import { CliImportRow } from '../../cli/CliImportRow';
import { RatesPickerSheet } from '../RatesPickerSheet';
import { RatesCard } from './RatesCard';

interface FirmwareCardProps {
  label: string;
  firmware: string;
  detailLabel: string;
  detail: string;
}

function FirmwareCard({
  label,
  firmware,
  detailLabel,
  detail,
}: FirmwareCardProps): ReactElement {
  return (
    <Card style={styles.firmwareCard}>
      <AppText variant="label" color="foregroundMuted">
        {label}
      </AppText>
      <AppText variant="button">{firmware}</AppText>
      <AppText selectable variant="detail" color="foregroundMuted">
        {detail || `${detailLabel} ${EMPTY_VALUE}`}
      </AppText>
    </Card>
  );
}

export function SoftwareTab({ drone }: { drone: Drone }): ReactElement {
  const navigation = useAppNavigation();
  const compareSheet = useSheet();
  const weightUnit = usePreference('weightUnit');
  const hasOtherDrones = useAppSelector(
    state => selectDrones(state).length > 1,
  );
  const { id: droneId, software } = drone;
  const pwmSetting = formatPwmSetting(drone);
  return (
    <>
      <Columns>
        <FirmwareCard
          label="Flight controller"
          firmware={formatFirmware(software.fcFirmware, software.fcVersion)}
          detailLabel={FIELD_LABELS.fcTarget}
          detail={software.fcTarget}
        />
        <FirmwareCard
          label="ESC"
          firmware={formatFirmware(software.escFirmware, software.escVersion)}
          detailLabel="PWM"
          detail={pwmSetting && `${pwmSetting} PWM`}
        />
      </Columns>
      <RatesCard drone={drone} />
      <RowGroup>
        <CliImportRow
          droneId={droneId}
          getValues={() => createFormValues(drone, weightUnit)}
        />
        <ListRow
          title="Snapshots"
          detail="Saved copies of the configuration"
          icon="history"
          onPress={() => navigation.navigate('Snapshots', { droneId })}
        />
        {hasOtherDrones && (
          <ListRow
            title="Compare rates"
            detail="Overlay another drone’s curves"
            icon="chart-multiline"
            onPress={compareSheet.open}
          />
        )}
      </RowGroup>
      <RatesPickerSheet
        controller={compareSheet}
        title="Compare with"
        excludedDroneId={droneId}
        onPick={other =>
          navigation.navigate('CompareRates', {
            droneId,
            otherDroneId: other.id,
          })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  firmwareCard: { flexGrow: 1, gap: 3, padding: 12 },
});
