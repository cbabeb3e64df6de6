import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { BarButton, CancelButton } from '../../../components/layout/ActionBar';
import type { DroneFormOutput } from '../../../domain/drone/droneForm';
import { useAction } from '../../../hooks/useAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { discardDraft, removeDraft } from '../../../store/thunks/draftThunks';
import { saveDrone } from '../../../store/thunks/droneThunks';
import { createDraft, useDroneForm, type FormSession } from './formSession';
import { useDraftAutosave } from './useDraftAutosave';

interface DroneFormActionsProps {
  session: FormSession;
  onBlocked(errors: object): void;
}

/** Cancel and Save, with the discard question and the draft. */
export function DroneFormActions({
  session,
  onBlocked,
}: DroneFormActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { handleSubmit, getValues } = useDroneForm();
  const { isDirty } = useFormState();
  const stopAutosave = useDraftAutosave(session, isDirty);
  const liftGuard = useDiscardGuard(isDirty, () => {
    stopAutosave();
    dispatch(discardDraft(createDraft(session, getValues())));
  });

  async function saveAndOpenDetail(output: DroneFormOutput): Promise<void> {
    const { droneId } = session;
    await dispatch(saveDrone(droneId, output));
    stopAutosave();
    dispatch(removeDraft());
    liftGuard();
    // Replaces the form when Drone detail is not below it.
    navigation.popTo('DroneDetail', { droneId });
  }

  const save = useAction('Could not save this drone', async () => {
    await session.photoTask.current;
    await handleSubmit(saveAndOpenDetail, onBlocked)();
  });
  return (
    <>
      <CancelButton />
      <BarButton label="Save" isBusy={save.isRunning} onPress={save.run} />
    </>
  );
}
