import type { ReactElement } from 'react';
import {
  CHEMISTRIES,
  CONNECTORS,
  DRONE_RANGES,
} from '../../domain/drone/drone';
import { FIELD_LABELS, formatProductName } from '../../domain/drone/labels';
import { Columns } from '../layout/Stack';
import { createOptions, PickerField } from './PickerField';
import { NumberField } from './TextField';

const CHEMISTRY_OPTIONS = createOptions(CHEMISTRIES, formatProductName);
const CONNECTOR_OPTIONS = createOptions(CONNECTORS, formatProductName);

/** The four fields that a drone's Power section and a battery pack share. */
export function BatteryFields({
  namePrefix = '',
}: {
  namePrefix?: string;
}): ReactElement {
  return (
    <>
      <Columns>
        <NumberField
          name={`${namePrefix}cells`}
          label={FIELD_LABELS.cells}
          range={DRONE_RANGES.cells}
        />
        <NumberField
          name={`${namePrefix}capacityMah`}
          label={FIELD_LABELS.capacityMah}
          range={DRONE_RANGES.capacityMah}
        />
      </Columns>
      <Columns>
        <PickerField
          name={`${namePrefix}chemistry`}
          label={FIELD_LABELS.chemistry}
          options={CHEMISTRY_OPTIONS}
        />
        <PickerField
          name={`${namePrefix}connector`}
          label={FIELD_LABELS.connector}
          options={CONNECTOR_OPTIONS}
        />
      </Columns>
    </>
  );
}
