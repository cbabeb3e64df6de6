import type { PropsWithChildren, ReactElement } from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { useDeletion, type Deletion } from '../../hooks/useDeletion';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { IconButton } from '../IconButton';
import { BarButton, CancelButton } from '../layout/ActionBar';
import { Screen, ScreenHeader } from '../layout/Screen';
import { ScreenScrollView } from '../layout/ScreenScrollView';

interface FormScreenProps<
  Values extends FieldValues,
  Output,
> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel?: string;
  onSave(output: Output): Promise<void>;
  /** Adds a Delete button. */
  deletion?: Deletion;
}

/** A one-page form with Cancel, Save and the discard question. It closes after a save. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  saveLabel = 'Save',
  onSave,
  deletion,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  const navigation = useNavigation();
  const runDeletion = useDeletion('Could not delete');
  const liftGuard = useDiscardGuard(form.formState.isDirty);

  async function deleteRecord(): Promise<void> {
    await deletion?.onDelete();
    liftGuard();
  }

  const save = useAction('Could not save', () =>
    form.handleSubmit(async output => {
      await onSave(output);
      liftGuard();
      navigation.goBack();
    })(),
  );

  const deleteButton = deletion && (
    <IconButton
      label="Delete"
      icon="trash-can-outline"
      color="danger"
      onPress={() => runDeletion({ ...deletion, onDelete: deleteRecord })}
    />
  );
  return (
    <FormProvider {...form}>
      <Screen
        header={<ScreenHeader isForm title={title} trailing={deleteButton} />}
        actions={
          <>
            <CancelButton />
            <BarButton
              label={saveLabel}
              isBusy={save.isRunning}
              onPress={save.run}
            />
          </>
        }
      >
        <ScreenScrollView>{children}</ScreenScrollView>
      </Screen>
    </FormProvider>
  );
}
