import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import {
  useController,
  useForm,
  useFormContext,
  useWatch,
} from 'react-hook-form';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { PickerField } from '../../components/form/PickerField';
import {
  NotesField,
  NumberField,
  TextField,
} from '../../components/form/TextField';
import { Columns } from '../../components/layout/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import {
  createEntryFormSchema,
  createEntryFormValues,
  type EntryFormValues,
} from '../../domain/logbook/entryForm';
import {
  ENTRY_KIND_LABELS,
  formatEntryTitle,
} from '../../domain/logbook/entryLabels';
import {
  FLIGHT_PACK_RANGE,
  MANUAL_ENTRY_KINDS,
  type EntryKind,
} from '../../domain/logbook/logEntry';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectDrone,
  selectDronesByName,
} from '../../store/selectors/recordSelectors';
import { deleteEntry, updateEntry } from '../../store/thunks/logbookThunks';
import { ENTRY_APPEARANCES } from './EntryRow';
import { PackChips } from './PackChips';
import { useAddEntry } from './useAddEntry';

const NOTE_PLACEHOLDERS: Record<EntryKind, string> = {
  flight: 'Where did you fly, and how did it go?',
  crash: 'What broke?',
  repair: 'What did you fix?',
  partChange: 'Which part, and what replaced it?',
  note: 'Anything worth remembering',
  statusChange: 'Why?',
};

function DroneField(): ReactElement {
  const options = useAppSelector(selectDronesByName).map(drone => ({
    value: drone.id,
    label: drone.name,
  }));
  return <PickerField name="droneId" label="Drone" options={options} />;
}

function KindField(): ReactElement {
  const { control, clearErrors } = useFormContext<EntryFormValues>();
  const { field } = useController({ control, name: 'kind' });

  function chooseKind(kind: EntryKind): void {
    field.onChange(kind);
    // Only some kinds need a note.
    clearErrors('note');
  }

  return (
    <ChipGroup label="What happened?">
      {MANUAL_ENTRY_KINDS.map(kind => (
        <Chip
          key={kind}
          role="radio"
          label={ENTRY_KIND_LABELS[kind]}
          icon={ENTRY_APPEARANCES[kind].icon}
          isSelected={kind === field.value}
          onPress={() => chooseKind(kind)}
        />
      ))}
    </ChipGroup>
  );
}

function FlightFields(): ReactElement {
  const { control, getValues, setValue, trigger } =
    useFormContext<EntryFormValues>();
  const droneId = useWatch({ control, name: 'droneId' });
  const { field } = useController({ control, name: 'packIds' });

  function choosePacks(packIds: string[]): void {
    field.onChange(packIds);
    if (packIds.length > Number(getValues('packCount'))) {
      setValue('packCount', String(packIds.length));
    }
    trigger('packCount');
  }

  return (
    <>
      <Columns>
        <NumberField
          name="packCount"
          label="Packs flown"
          range={FLIGHT_PACK_RANGE}
        />
        <TextField
          name="duration"
          label="Total flight time"
          unit="min"
          placeholder="4 or 4:30"
          keyboardType="numbers-and-punctuation"
        />
      </Columns>
      <PackChips
        droneId={droneId}
        packIds={field.value}
        onChange={choosePacks}
      />
    </>
  );
}

function ServiceField(): ReactElement {
  const { field } = useController<EntryFormValues, 'resetsService'>({
    name: 'resetsService',
  });
  return (
    <SwitchRow
      title="Counts as a service"
      detail="Restarts the service interval"
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}

export function EntryFormScreen({
  route,
}: ScreenProps<'EntryForm'>): ReactElement {
  const { entry, isNew } = route.params;
  const dispatch = useAppDispatch();
  const addEntry = useAddEntry();
  const droneName = useAppSelector(
    state => selectDrone(state, entry.droneId)?.name,
  );
  const resolver = useMemo(
    () => zodResolver(createEntryFormSchema(entry)),
    [entry],
  );
  const form = useForm({
    defaultValues: createEntryFormValues(entry),
    resolver,
    mode: 'onTouched',
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const isStatusChange = kind === 'statusChange';

  const editTitle = isStatusChange ? formatEntryTitle(entry) : 'Edit entry';
  return (
    <FormScreen
      title={isNew ? 'Add entry' : editTitle}
      form={form}
      onSave={output =>
        isNew ? addEntry(output) : dispatch(updateEntry(output, entry))
      }
      deletion={
        isNew
          ? undefined
          : {
              title: 'Delete this entry?',
              onDelete: () => dispatch(deleteEntry(entry)),
            }
      }
    >
      <Card title={droneName}>
        {droneName === undefined && <DroneField />}
        {!isStatusChange && <KindField />}
        <DateField name="date" label="Date" />
        {kind === 'flight' && <FlightFields />}
        {kind === 'repair' && <ServiceField />}
        <NotesField
          name="note"
          label={isStatusChange ? 'Reason' : 'Notes'}
          placeholder={NOTE_PLACEHOLDERS[kind]}
        />
      </Card>
    </FormScreen>
  );
}
