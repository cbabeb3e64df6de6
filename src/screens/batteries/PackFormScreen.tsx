import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { BatteryFields } from '../../components/form/BatteryFields';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import {
  NotesField,
  NumberField,
  TextField,
} from '../../components/form/TextField';
import { CYCLE_COUNT_RANGE } from '../../domain/battery/batteryPack';
import {
  createPackFormSchema,
  PACK_QUANTITY_RANGE,
} from '../../domain/battery/packForm';
import { parseNumberInput } from '../../domain/input/parseNumberInput';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPack } from '../../store/selectors/recordSelectors';
import { addPacks, savePacks } from '../../store/thunks/batteryThunks';

export function PackFormScreen({
  route,
}: ScreenProps<'PackForm'>): ReactElement {
  const { packId, values } = route.params;
  const dispatch = useAppDispatch();
  const pack = useAppSelector(state => selectPack(state, packId));
  const resolver = useMemo(
    () => zodResolver(createPackFormSchema(values.notes)),
    [values],
  );
  const form = useForm({ defaultValues: values, resolver, mode: 'onTouched' });
  const quantity =
    parseNumberInput(
      useWatch({ control: form.control, name: 'quantity' }),
      PACK_QUANTITY_RANGE,
    ).value ?? 1;
  return (
    <FormScreen
      title={pack ? 'Edit pack' : 'Add pack'}
      form={form}
      saveLabel={quantity > 1 ? `Add ${quantity} like this` : 'Save'}
      onSave={output =>
        dispatch(pack ? savePacks([{ ...pack, ...output }]) : addPacks(output))
      }
    >
      <Card>
        <TextField name="label" label="Label" />
        <BatteryFields />
        {!pack && (
          <NumberField
            name="quantity"
            label="How many"
            range={PACK_QUANTITY_RANGE}
            selectTextOnFocus
            hint="Several packs get numbered labels: #1, #2 and so on."
          />
        )}
      </Card>
      <Card>
        <DateField isClearable name="purchaseDate" label="Purchase date" />
        <NumberField
          name="startingCycleCount"
          label="Starting cycle count"
          range={CYCLE_COUNT_RANGE}
          hint="Each logged flight with this pack adds one."
        />
        <NotesField name="notes" label="Notes" />
      </Card>
    </FormScreen>
  );
}
