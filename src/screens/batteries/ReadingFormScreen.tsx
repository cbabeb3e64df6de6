import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/TextField';
import { Columns } from '../../components/layout/Stack';
import { RESISTANCE_RANGE } from '../../domain/battery/batteryPack';
import { readingFormSchema } from '../../domain/battery/resistance';
import { createId } from '../../domain/createId';
import { getCurrentTimestamp, getToday } from '../../domain/dates';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { deleteReading, saveReading } from '../../store/thunks/batteryThunks';

function CellField({ index }: { index: number }): ReactElement {
  return (
    <NumberField
      name={`cellMilliohms.${index}`}
      label={`Cell ${index + 1}`}
      range={RESISTANCE_RANGE}
    />
  );
}

export function ReadingFormScreen({
  route,
}: ScreenProps<'ReadingForm'>): ReactElement {
  const { packId, cellCount, reading } = route.params;
  const dispatch = useAppDispatch();
  const cellTexts =
    reading?.cellMilliohms.map(String) ?? Array<string>(cellCount).fill('');
  const form = useForm({
    defaultValues: {
      date: reading?.date ?? getToday(),
      cellMilliohms: cellTexts,
    },
    resolver: zodResolver(readingFormSchema),
  });
  const rowStartIndices = [...cellTexts.keys()].filter(
    index => index % 2 === 0,
  );
  return (
    <FormScreen
      title={reading ? 'Edit reading' : 'Add reading'}
      form={form}
      onSave={fields =>
        dispatch(
          saveReading({
            id: createId(),
            packId,
            createdAt: getCurrentTimestamp(),
            ...reading,
            ...fields,
          }),
        )
      }
      deletion={
        reading && {
          title: 'Delete this reading?',
          onDelete: () => dispatch(deleteReading(reading.id)),
        }
      }
    >
      <Card title="Internal resistance">
        <DateField name="date" label="Date" />
        {rowStartIndices.map(index => (
          <Columns key={index}>
            <CellField index={index} />
            {index + 1 < cellTexts.length && <CellField index={index + 1} />}
          </Columns>
        ))}
      </Card>
    </FormScreen>
  );
}
