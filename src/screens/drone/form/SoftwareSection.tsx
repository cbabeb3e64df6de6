import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Card, RowGroup } from '../../../components/Card';
import {
  createOptions,
  PickerField,
} from '../../../components/form/PickerField';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Columns } from '../../../components/layout/Stack';
import { InfoRow } from '../../../components/ListRow';
import {
  ESC_FIRMWARES,
  ESC_PWM_FREQUENCIES,
  FC_FIRMWARES,
} from '../../../domain/drone/drone';
import {
  FIELD_LABELS,
  formatProductName,
  formatPwmFrequency,
} from '../../../domain/drone/labels';
import { CliImportRow } from '../../cli/CliImportRow';
import { useDroneForm, type FormSession } from './formSession';
import { RatesEditor } from './RatesEditor';

const FC_FIRMWARE_OPTIONS = createOptions(FC_FIRMWARES, formatProductName);
const ESC_FIRMWARE_OPTIONS = createOptions(ESC_FIRMWARES, formatProductName);
const PWM_OPTIONS = createOptions(ESC_PWM_FREQUENCIES, formatPwmFrequency);

// A version needs a point in every locale, which the decimal pad does not promise.
const VERSION_INPUT_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
} as const;

function CliCard({ droneId }: { droneId: string }): ReactElement {
  const { control, getValues } = useDroneForm();
  const { field } = useController({ control, name: 'pendingSnapshots' });
  return (
    <RowGroup>
      <CliImportRow droneId={droneId} getValues={getValues} />
      {field.value.map(({ id, label }) => (
        <InfoRow
          key={id}
          icon="history"
          title={label}
          detail="Snapshot, kept when you save"
          trailing={
            <IconButton
              label={`Remove snapshot ${label}`}
              icon="close"
              onPress={() =>
                field.onChange(field.value.filter(other => other.id !== id))
              }
            />
          }
        />
      ))}
    </RowGroup>
  );
}

export function SoftwareSection({
  session,
}: {
  session: FormSession;
}): ReactElement {
  return (
    <>
      <CliCard droneId={session.droneId} />
      <Card title="Flight controller">
        <Columns>
          <PickerField
            name="software.fcFirmware"
            label={FIELD_LABELS.fcFirmware}
            options={FC_FIRMWARE_OPTIONS}
          />
          <TextField
            name="software.fcVersion"
            label={FIELD_LABELS.fcVersion}
            {...VERSION_INPUT_PROPS}
          />
        </Columns>
        <TextField
          name="software.fcTarget"
          label={FIELD_LABELS.fcTarget}
          autoCapitalize="characters"
        />
      </Card>
      <Card title="ESC">
        <Columns>
          <PickerField
            name="software.escFirmware"
            label={FIELD_LABELS.escFirmware}
            options={ESC_FIRMWARE_OPTIONS}
          />
          <TextField
            name="software.escVersion"
            label={FIELD_LABELS.escVersion}
            {...VERSION_INPUT_PROPS}
          />
        </Columns>
        <PickerField
          isClearable
          name="software.escPwmKhz"
          label={FIELD_LABELS.escPwmKhz}
          options={PWM_OPTIONS}
        />
      </Card>
      <RatesEditor droneId={session.droneId} />
    </>
  );
}
