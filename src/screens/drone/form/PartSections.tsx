import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { BatteryFields } from '../../../components/form/BatteryFields';
import {
  NotesField,
  NumberField,
  TextField,
} from '../../../components/form/TextField';
import { Columns } from '../../../components/layout/Stack';
import { DRONE_RANGES } from '../../../domain/drone/drone';
import { COMPONENT_TEXT_KEYS } from '../../../domain/drone/fieldRows';
import { FIELD_LABELS } from '../../../domain/drone/labels';

export function ComponentsSection(): ReactElement {
  return (
    <Card>
      <Columns>
        <TextField name="components.motor" label={FIELD_LABELS.motor} />
        <NumberField
          name="components.motorKv"
          label={FIELD_LABELS.motorKv}
          range={DRONE_RANGES.motorKv}
        />
      </Columns>
      {COMPONENT_TEXT_KEYS.map(key => (
        <TextField
          key={key}
          name={`components.${key}`}
          label={FIELD_LABELS[key]}
        />
      ))}
    </Card>
  );
}

export function PowerSection(): ReactElement {
  return (
    <Card>
      <BatteryFields namePrefix="power." />
      <NumberField
        name="power.packCount"
        label={FIELD_LABELS.packCount}
        range={DRONE_RANGES.packCount}
        hint="How many packs you like to bring for this drone."
      />
    </Card>
  );
}

export function NotesSection(): ReactElement {
  return (
    <Card>
      <NotesField
        name="notes"
        label={FIELD_LABELS.notes}
        hint="Notes are left out of reports unless you turn them on."
      />
    </Card>
  );
}
