import { Alert, type AlertButton } from 'react-native';
import type { Dialogs } from '../types';

export const dialogs: Dialogs = {
  showDialog: ({ title, message, actions, cancelLabel }) =>
    new Promise(resolve => {
      const cancelDialog = (): void => resolve(null);
      // Android assigns buttons by index: the last one is the positive button.
      const buttons: AlertButton[] = [
        { text: cancelLabel, style: 'cancel', onPress: cancelDialog },
        ...actions.map((action): AlertButton => ({
          text: action.label,
          style: action.isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(action.value),
        })),
      ];
      Alert.alert(title, message, buttons, {
        cancelable: true,
        onDismiss: cancelDialog,
      });
    }),
};
