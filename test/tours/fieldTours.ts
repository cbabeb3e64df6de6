import { openSampleDrone, type Tour } from './tour';

const tourLogbook: Tour = async context => {
  const { openApp, press, typeText, capture } = context;
  await openApp({ loadsSample: true });
  await press('Logbook');
  await capture('fleet', 'packs flown');
  await press('Add entry');
  await typeText('Total flight time', 'long');
  await press('Save');
  await capture('flight-errors', 'Choose a drone');
  await press('Repair', 'radio');
  await capture('repair', 'Counts as a service');
  await press('Cancel');
  await press('Discard');
  await press('Back');
  await openSampleDrone(context, 'Toothpick');
  await press('Timeline');
  await capture('empty', 'Nothing logged yet');
  await press('Back');
  await press('Back');
  await openSampleDrone(context, 'Fiver');
  await press('Log flight');
  await press(/^CNHL #1/, 'checkbox');
  await capture('log-flight', 'Which packs?');
  await press('Log 1 pack');
  await capture('undo', 'Undo');
  await press('Flight · 1 pack');
  await capture('edit-flight', 'Edit entry');
  await press('Cancel');
  await press('Add entry');
  await press('Crash', 'radio');
  await press('Save');
  await capture('crash-offer', 'Set Fiver to Maintenance?');
};

const tourBatteries: Tour = async ({ openApp, press, typeText, capture }) => {
  await openApp({ loadsSample: true });
  await press('Batteries');
  await capture('list', 'What can I fly today?');
  await press('Change many');
  await press('All Charged');
  await capture('selection', 'Set 4 packs');
  await press('Close');
  await press('CNHL #1');
  await capture('pack', 'Highest cell');
  await press('Add reading');
  await press('Save');
  await capture('reading-errors', 'Enter a number');
  await press('Cancel');
  await press('Add like this');
  await typeText('How many', '6');
  await capture('add-packs', 'Add 6 like this');
};

export const FIELD_TOURS = { logbook: tourLogbook, batteries: tourBatteries };
