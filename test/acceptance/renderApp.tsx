import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { App } from '../../App';
import type { TestPlatform } from '../fakes/testPlatform';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 44, right: 0, bottom: 24, left: 0 },
};

/** Lets pending storage work finish. The fakes resolve without real I/O. */
export async function flushPromises() {
  await act(() => new Promise(resolve => setImmediate(resolve)));
}

/** Starts the whole app on the platform's storage, with reduced motion so that sheets close at once. */
export async function renderApp(platform: TestPlatform) {
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValue(true);
  render(<App platform={platform} initialMetrics={PHONE_METRICS} />);
  await flushPromises();
}

/** Ends the process without warning, and starts it again on the same storage. */
export async function restartApp(platform: TestPlatform) {
  screen.unmount();
  await renderApp(platform);
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

export async function answerDialog({ device }: TestPlatform, label: string) {
  await waitFor(() => expect(device.dialog).not.toBeNull());
  await act(async () => device.dialog?.chooseAction(label));
  await flushPromises();
}
