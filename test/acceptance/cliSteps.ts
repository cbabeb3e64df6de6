import { screen } from '@testing-library/react-native';
import type { TestPlatform } from '../fakes/testPlatform';
import { press } from './renderApp';

export async function pasteCliText({ device }: TestPlatform, text: string) {
  device.clipboardText = text;
  await press('Import from CLI');
  await press('Paste from clipboard');
}

export function getInputText(label: string): string {
  return screen.getByLabelText(label).props.value;
}
