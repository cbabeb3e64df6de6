import { useShowToast } from '../../components/Toast';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../hooks/usePlatform';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string, confirmation: string) => void {
  const { clipboard } = usePlatform();
  const showToast = useShowToast();
  return useAction(
    'Could not copy',
    async (text: string, confirmation: string) => {
      await clipboard.setText(text);
      showToast({ message: confirmation });
    },
  ).run;
}
