import type { PropsWithChildren, ReactElement } from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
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
  /** Adds a Delete button, which asks title before it deletes. */
  deletion?: { title: string; onDelete(): Promise<void> };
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
  const { confirmDeletion } = useDialogs();
  const liftGuard = useDiscardGuard(form.formState.isDirty);

  function closeForm(): void {
    liftGuard();
    navigation.goBack();
  }

  const save = useAction('Could not save', () =>
    form.handleSubmit(async output => {
      await onSave(output);
      closeForm();
    })(),
  );
  const remove = useAction('Could not delete', async () => {
    if (deletion && (await confirmDeletion(deletion.title))) {
      await deletion.onDelete();
      closeForm();
    }
  });

  const deleteButton = deletion && (
    <IconButton
      label="Delete"
      icon="trash-can-outline"
      color="danger"
      onPress={remove.run}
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
