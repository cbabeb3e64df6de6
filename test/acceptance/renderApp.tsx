import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { App } from '../../App';
import { installNativeLayout, PHONE_FRAME } from '../fakes/nativeLayout';
import { createTestPlatform, type TestPlatform } from '../fakes/testPlatform';
import { seedStorage, type StorageSeed } from './storage';

const PHONE_METRICS = {
  frame: PHONE_FRAME,
  insets: { top: 44, right: 0, bottom: 24, left: 0 },
};

/** Lets pending storage work finish. The fakes resolve without real I/O. */
export async function flushPromises() {
  await act(() => new Promise(resolve => setImmediate(resolve)));
}

/** Starts the whole app on the platform's storage, with reduced motion so that sheets close at once. */
export async function renderApp(platform: TestPlatform) {
  installNativeLayout();
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValue(true);
  render(<App platform={platform} initialMetrics={PHONE_METRICS} />);
  await flushPromises();
}

/** Starts the whole app on a new device that holds the seed. */
export async function startApp(seed?: StorageSeed): Promise<TestPlatform> {
  const platform = await createTestPlatform();
  if (seed) {
    await seedStorage(platform, seed);
  }
  await renderApp(platform);
  return platform;
}

/** Ends the process without warning, and starts it again on the same storage. */
export async function restartApp(platform: TestPlatform) {
  screen.unmount();
  await renderApp(platform);
}

/** Fixes the clock and leaves the timers real. The next test gets the real clock again. */
export function setCurrentTime(time: Date | string) {
  jest.useFakeTimers({
    now: new Date(time),
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}

afterEach(() => jest.useRealTimers());

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

/** Presses twice within one frame. */
export async function doubleTap(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await flushPromises();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

export async function toggleSwitch(label: string) {
  const control = await screen.findByLabelText(label);
  // The native prop is on under Android, and value under iOS.
  const isOn = control.props.on ?? control.props.value;
  fireEvent(control, 'valueChange', !isOn);
  await flushPromises();
}

/** The labels that an Android picker offers. */
export function listOptions(pickerLabel: string): string[] {
  return screen
    .getByLabelText(pickerLabel)
    .props.items.filter(item => item.enabled !== false)
    .map(item => item.label);
}

export function getSelectedOption(pickerLabel: string): string {
  const { items, selected } = screen.getByLabelText(pickerLabel).props;
  return items[selected].label;
}

/** Sends the native event of an Android picker. */
export async function selectOption(pickerLabel: string, optionLabel: string) {
  expect(listOptions(pickerLabel)).toContain(optionLabel);
  const picker = screen.getByLabelText(pickerLabel);
  const position = picker.props.items.findIndex(
    item => item.label === optionLabel,
  );
  fireEvent(picker, 'select', { nativeEvent: { position } });
  await flushPromises();
}

export async function answerDialog({ device }: TestPlatform, label: string) {
  await waitFor(() => expect(device.dialog).not.toBeNull());
  await act(async () => device.dialog?.chooseAction(label));
  await flushPromises();
}
