import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back. A second tap does not also close the screen below. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
