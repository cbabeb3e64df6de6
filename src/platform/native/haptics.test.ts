import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['longPress', 'longPress'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('triggers %s as %s', (effect, feedbackType) => {
  haptics.triggerEffect(effect);
  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
