import { createSampleCliText } from '../../dev/sample/sampleCliText';
import { openSampleDrone, type Tour } from './tour';

const tourAddDrone: Tour = async ({
  page,
  openApp,
  press,
  typeText,
  chooseFile,
  capture,
}) => {
  await openApp({ refusesPermissions: true });
  await press('Add drone');
  await capture('blank', 'Choose from library');
  await press('Take photo');
  await typeText('Dry weight', '148');
  await typeText('All-up weight', '121');
  await press('Power', 'tab');
  await typeText('Cell count', '14');
  await press('Save');
  await press('Choose from library');
  await capture('errors', 'Photo access is off');
  await press('Cancel');
  await capture('discard', 'Discard changes?');
  await press('Discard');

  await openApp();
  await press('Add drone');
  await chooseFile(
    'Choose from library',
    await page.screenshot({ type: 'jpeg' }),
  );
  await page.getByRole('img', { name: 'Photo preview' }).first().waitFor();
  await typeText('Name', 'Fiver');
  await page.getByRole('combobox', { name: 'Class' }).selectOption('freestyle');
  await capture('photo', 'Remove');
  await page.evaluate(() => history.replaceState(null, '', '?isDiskFull=true'));
  await press('Save');
  await capture('save-failure', 'out of storage');
};

const tourEditDrone: Tour = async context => {
  const { page, openApp, press, typeText, capture } = context;
  await openApp({ loadsSample: true });
  await openSampleDrone(context, 'Fiver');
  await press('Edit');
  for (const [tab, text] of [
    ['Components', 'Motor KV'],
    ['Power', 'Chemistry'],
    ['Notes', 'left out of reports'],
  ]) {
    await press(tab, 'tab');
    await capture(tab.toLowerCase(), text);
  }
  await press('Software', 'tab');
  await typeText('Roll Max rate', '855');
  await capture('software', 'Firmware rounds');
  await page
    .getByRole('combobox', { name: 'Rate type' })
    .selectOption('Betaflight');
  await capture('rate-type', 'Switch to Betaflight rates?');
  await press('Keep the feel');
  await capture('keep-the-feel', 'Largest difference');
  await press('Use these rates');
  await press('Take rates from another drone');
  await capture('take-rates', 'Bando Basher');
};

const tourCli: Tour = async context => {
  const { openApp, press, typeText, capture } = context;
  await openApp({ loadsSample: true });
  await openSampleDrone(context, 'Gate Two');
  await press('Software', 'tab');
  await press('Copy rates for CLI');
  await capture('rates-refused', 'cannot hold');
  await press('OK');
  await press('Snapshots');
  await capture('no-snapshots', 'No snapshots yet');
  await press('Import from CLI');
  await capture('input', 'Paste from clipboard');
  await typeText('CLI text', 'Shopping list');
  await press('Review');
  await capture('not-cli-output', 'This is not CLI output');
  await press('OK');
  const cliText = createSampleCliText('4.5.1', 85, ['set bat_capacity = 20']);
  await typeText('CLI text', cliText.slice(0, cliText.indexOf('profile 0')));
  await press('Review');
  await capture('truncated', 'Rates unknown');
  await press('Start over');
  await typeText('CLI text', cliText);
  await press('Review');
  await press(/Cruise/, 'radio');
  await capture('review', 'Not applied');
  await press(/^Apply/);
  await capture('applied', 'kept when you save');
};

const tourSnapshots: Tour = async context => {
  const { openApp, press, capture } = context;
  await openApp({ loadsSample: true });
  await openSampleDrone(context, 'Fiver');
  await press('Software', 'tab');
  await press('Copy rates for CLI');
  await capture('rate-lines', 'set rates_type');
  await press('Close');
  await press('Compare rates');
  await press('Bando Basher');
  await capture('compare-rates', 'Largest difference');
  await press('Back');
  await press('Snapshots');
  await capture('list', 'Winter tune');
  await press('Winter tune');
  await capture('view', 'Copy to restore');
  await press('Rename');
  await capture('rename', 'Rename snapshot');
  await press('Cancel');
  await press('Compare');
  await capture('picker', 'Compare with');
  await press('Before the update');
  await capture('comparison', 'changes');
};

export const FORM_TOURS = {
  add: tourAddDrone,
  edit: tourEditDrone,
  cli: tourCli,
  snapshots: tourSnapshots,
};
