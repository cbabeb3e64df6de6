import { useAction, type Action } from '../../hooks/useAction';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppNavigation } from '../../navigation/routes';

/** Opens the file picker, and then Import backup with the chosen file. */
export function usePickBackup(): Action<[]> {
  const navigation = useAppNavigation();
  const { documentPicker } = usePlatform();
  return useAction('Could not open this file', async () => {
    const path = await documentPicker.pickFile();
    if (path !== null) {
      navigation.navigate('ImportBackup', { path, isPickedFile: true });
    }
  });
}
