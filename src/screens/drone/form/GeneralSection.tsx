import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { Card, RowGroup } from '../../../components/Card';
import {
  createOptions,
  PickerField,
} from '../../../components/form/PickerField';
import { NumberField, TextField } from '../../../components/form/TextField';
import { Columns } from '../../../components/layout/Stack';
import {
  DRONE_CLASSES,
  DRONE_RANGES,
  DRONE_STATUSES,
} from '../../../domain/drone/drone';
import { getWeightWarning } from '../../../domain/drone/droneForm';
import {
  CLASS_LABELS,
  FIELD_LABELS,
  STATUS_LABELS,
} from '../../../domain/drone/labels';
import { WEIGHT_RANGES, type WeightUnit } from '../../../domain/drone/weight';
import { CliImportRow } from '../../cli/CliImportRow';
import { useDroneForm, type FormSession } from './formSession';
import { PhotoWell } from './PhotoWell';

const CLASS_OPTIONS = createOptions(
  DRONE_CLASSES,
  droneClass => CLASS_LABELS[droneClass],
);
const STATUS_OPTIONS = createOptions(
  DRONE_STATUSES,
  status => STATUS_LABELS[status],
);

function AllUpWeightField({ unit }: { unit: WeightUnit }): ReactElement {
  const warning = useWatch({
    name: ['auwG', 'dryWeightG'],
    control: useDroneForm().control,
    compute: ([allUpText, dryText]) =>
      getWeightWarning(allUpText, dryText, unit),
  });
  return (
    <NumberField
      name="auwG"
      label={FIELD_LABELS.auwG}
      range={WEIGHT_RANGES[unit]}
      warning={warning}
    />
  );
}

export function GeneralSection({
  session,
}: {
  session: FormSession;
}): ReactElement {
  const { getValues } = useDroneForm();
  return (
    <>
      <PhotoWell session={session} />
      <Card>
        <TextField
          name="name"
          label={FIELD_LABELS.name}
          autoCapitalize="words"
        />
        <Columns>
          <PickerField
            name="droneClass"
            label={FIELD_LABELS.droneClass}
            options={CLASS_OPTIONS}
          />
          <PickerField
            name="status"
            label={FIELD_LABELS.status}
            options={STATUS_OPTIONS}
          />
        </Columns>
        <TextField name="frame" label={FIELD_LABELS.frame} />
        <Columns>
          <NumberField
            name="wheelbaseMm"
            label={FIELD_LABELS.wheelbaseMm}
            range={DRONE_RANGES.wheelbaseMm}
          />
          <NumberField
            name="propSizeIn"
            label={FIELD_LABELS.propSizeIn}
            range={DRONE_RANGES.propSizeIn}
          />
        </Columns>
        <Columns>
          <NumberField
            name="dryWeightG"
            label={FIELD_LABELS.dryWeightG}
            range={WEIGHT_RANGES[session.weightUnit]}
          />
          <AllUpWeightField unit={session.weightUnit} />
        </Columns>
      </Card>
      {session.isNew && (
        <RowGroup>
          <CliImportRow droneId={session.droneId} getValues={getValues} />
        </RowGroup>
      )}
      <Card title="Logbook and service">
        <NumberField
          name="startingPackCount"
          label={FIELD_LABELS.startingPackCount}
          range={DRONE_RANGES.startingPackCount}
          hint="Added to the packs that you log here."
        />
        <NumberField
          name="serviceIntervalPacks"
          label={FIELD_LABELS.serviceIntervalPacks}
          range={DRONE_RANGES.serviceIntervalPacks}
        />
        <NumberField
          name="serviceIntervalDays"
          label={FIELD_LABELS.serviceIntervalDays}
          range={DRONE_RANGES.serviceIntervalDays}
        />
        <AppText variant="detail" color="foregroundMuted">
          Set either or both. The drone’s card is marked when the first one is
          reached.
        </AppText>
      </Card>
    </>
  );
}
