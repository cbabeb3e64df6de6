import { useEffect, useRef } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { removeDraft, saveDraft } from '../../../store/thunks/draftThunks';
import { createDraft, useDroneForm, type FormSession } from './formSession';

const AUTOSAVE_DELAY_MILLISECONDS = 400;

/** Keeps a draft while the form has changes. Returns a function that stops it for good. */
export function useDraftAutosave(
  session: FormSession,
  hasChanges: boolean,
): () => void {
  const dispatch = useAppDispatch();
  const { subscribe, getValues } = useDroneForm();
  const isStopped = useRef(false);
  const hasHadChanges = useRef(false);

  useEffect(() => {
    if (!hasChanges) {
      if (hasHadChanges.current) {
        dispatch(removeDraft());
      }
      return;
    }
    hasHadChanges.current = true;
    let timer: ReturnType<typeof setTimeout>;
    function scheduleSave(): void {
      clearTimeout(timer);
      timer = setTimeout(() => {
        if (!isStopped.current) {
          dispatch(saveDraft(createDraft(session, getValues())));
        }
      }, AUTOSAVE_DELAY_MILLISECONDS);
    }
    scheduleSave();
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: scheduleSave,
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [hasChanges, session, dispatch, subscribe, getValues]);

  return () => {
    isStopped.current = true;
  };
}
