import { useNavigation } from '@react-navigation/native';
import { useAction } from './useAction';
import { useDialogs } from './useDialogs';

export interface Deletion {
  /** The question that is asked first. */
  title: string;
  message?: string;
  onDelete(): Promise<void>;
}

/** Returns a function that confirms a deletion, runs it and closes the record's screen. */
export function useDeletion(
  failureTitle: string,
): (deletion: Deletion) => Promise<void> {
  const navigation = useNavigation();
  const { confirmDeletion } = useDialogs();
  return useAction(
    failureTitle,
    async ({ title, message, onDelete }: Deletion) => {
      if (await confirmDeletion(title, message)) {
        await onDelete();
        navigation.goBack();
      }
    },
  ).run;
}
