import { fireEvent, screen } from '@testing-library/react-native';
import { STATUS_LABELS } from '../../src/domain/drone/labels';
import { flushPromises, press, selectOption, typeText } from './renderApp';

/** A card's accessible name starts with the drone's name and its status. */
const CARD_LABEL_PATTERN = new RegExp(
  `^(.+?), (?:${Object.values(STATUS_LABELS).join('|')}), `,
);

function getCardName(card): string {
  return CARD_LABEL_PATTERN.exec(card.props.accessibilityLabel)[1];
}

/** The list recycles its rows, so the tree's order is not the displayed order. */
function getRowIndex(element): number {
  return element.props.index ?? getRowIndex(element.parent);
}

/** The accessible names of the matching list rows, from top to bottom. */
export function listRowLabels(labelPattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(labelPattern)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map(row => row.props.accessibilityLabel ?? row.props['aria-label']);
}

/** The names on the rendered cards, from top to bottom. */
export function listCardNames(): string[] {
  return listRowLabels(CARD_LABEL_PATTERN).map(
    label => CARD_LABEL_PATTERN.exec(label)[1],
  );
}

export function getCard(name: string) {
  expect(listCardNames()).toContain(name);
  return screen
    .getAllByLabelText(CARD_LABEL_PATTERN)
    .find(card => getCardName(card) === name);
}

export async function openTab(label: string) {
  await press(new RegExp(`^${label}`), 'tab');
}

/** Opens Drone detail from the fleet list. */
export async function openDrone(name: string, tabLabel?: string) {
  fireEvent.press(getCard(name));
  await flushPromises();
  if (tabLabel) {
    await openTab(tabLabel);
  }
}

export async function openDroneMenu(name: string) {
  fireEvent(getCard(name), 'longPress');
  await flushPromises();
}

/** Opens Edit drone from the fleet list, through Drone detail. */
export async function openEditDrone(name: string, tabLabel?: string) {
  await openDrone(name, tabLabel);
  await press('Edit');
}

/** The empty fleet has a second Add drone button, so this presses the header's. */
export async function openAddDrone() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Add drone' })[0]);
  await flushPromises();
}

/** Opens Add drone and fills in the two required fields. */
export async function beginDrone(name: string) {
  await openAddDrone();
  await typeText('Name', name);
  await selectOption('Class', 'Freestyle');
}
