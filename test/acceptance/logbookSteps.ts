import { screen, within } from '@testing-library/react-native';
import { listRowLabels } from './fleetSteps';
import { press, typeText } from './renderApp';

/** A local time, so that the date is the same in every time zone. */
export const CURRENT_TIME = '2026-06-15T15:00';

const ENTRY_TITLE_PATTERN =
  /^(Flight ·|Crash$|Repair|Part change$|Note$|Set to )/;

/** The value beside a label, in a row such as "Packs flown 12". */
export function getRowValue(label: string): string {
  let row = screen.getByText(label).parent;
  while (row.type !== 'View' || !row.props.accessible) {
    row = row.parent;
  }
  return within(row).getAllByText(/./).at(-1).props.children;
}

/** The titles of the rendered entries on the Logbook screen, from top to bottom. */
export function listEntryTitles(): string[] {
  return listRowLabels(ENTRY_TITLE_PATTERN);
}

/** Presses Add entry, fills in the fields by their labels, and saves. */
export async function addEntry(
  kindLabel: string,
  fieldTexts: Record<string, string> = {},
) {
  await press('Add entry');
  await press(kindLabel, 'radio');
  for (const [label, text] of Object.entries(fieldTexts)) {
    await typeText(label, text);
  }
  await press('Save');
}
