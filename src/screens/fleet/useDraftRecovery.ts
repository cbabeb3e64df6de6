import { useEffect } from 'react';
import { useDialogs } from '../../hooks/useDialogs';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recoveredDraftChanged } from '../../store/slices/sessionSlice';
import { discardDraft } from '../../store/thunks/draftThunks';

/** Offers the draft that the previous run left. Dismissing the dialog keeps the draft. */
export function useDraftRecovery(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { confirmDestructiveAction } = useDialogs();
  const draft = useAppSelector(state => state.session.recoveredDraft);

  useEffect(() => {
    if (draft === null) {
      return;
    }
    dispatch(recoveredDraftChanged(null));
    confirmDestructiveAction({
      title: 'Continue where you left off?',
      message: `Your changes to ${draft.values.name.trim() || 'a new drone'} were not saved before Quadbay closed.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Continue editing',
    }).then(isDiscarded =>
      isDiscarded
        ? dispatch(discardDraft(draft))
        : navigation.navigate('DroneForm', { droneId: draft.droneId, draft }),
    );
  }, [draft, dispatch, navigation, confirmDestructiveAction]);
}
