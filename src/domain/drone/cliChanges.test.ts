import { buildFullDrone, buildSnapshot } from '../../../test/builders';
import { buildRates } from '../../../test/rateBuilders';
import { applyCliImport, describeCliChange } from './cliChanges';
import { createFormSchema, createFormValues } from './droneForm';

const DRONE = buildFullDrone();
const FILLED_VALUES = createFormValues(DRONE, 'g');
const BLANK_VALUES = createFormValues(undefined, 'g');

function buildProposal(field, value, problem = null) {
  return { field, value, problem, notices: [] };
}

function saveWithProposals(...proposals) {
  return createFormSchema(DRONE, 'g').parse(
    applyCliImport(FILLED_VALUES, { proposals, snapshot: null }),
  );
}

describe('applying', () => {
  test.each([
    ['name', 'Bando', 'name'],
    ['fcFirmware', 'INAV', 'software.fcFirmware'],
    ['fcVersion', '2025.12.1', 'software.fcVersion'],
    ['fcTarget', 'MATEKH743', 'software.fcTarget'],
    ['throttleExpo', 0.35, 'rates.throttleExpo'],
    ['cells', 4, 'power.cells'],
    ['capacityMah', 1550, 'power.capacityMah'],
    ['motorKv', 2750, 'components.motorKv'],
  ])('%s %j is saved at %s', (field, value, path) => {
    expect(saveWithProposals(buildProposal(field, value))).toHaveProperty(
      path,
      value,
    );
  });

  test('rates leave throttle expo, which is accepted separately', () => {
    const rates = buildRates('Raceflight', 370, 80, 0.5);
    expect(saveWithProposals(buildProposal('rates', rates)).rates).toEqual({
      ...rates,
      throttleExpo: DRONE.rates.throttleExpo,
    });
  });

  test('one field leaves the others of its section', () => {
    expect(saveWithProposals(buildProposal('cells', 4)).power).toEqual({
      ...DRONE.power,
      cells: 4,
    });
  });

  test('a second import keeps the snapshot of the first', () => {
    const snapshots = [buildSnapshot(DRONE.id), buildSnapshot(DRONE.id)];
    const values = snapshots.reduce(
      (current, snapshot) =>
        applyCliImport(current, { proposals: [], snapshot }),
      FILLED_VALUES,
    );
    expect(values.pendingSnapshots).toEqual(snapshots);
  });
});

describe('the review', () => {
  test('shows the current and the new value with their unit', () => {
    expect(
      describeCliChange(FILLED_VALUES, buildProposal('capacityMah', 1550)),
    ).toMatchObject({ currentText: '1,300 mAh', newText: '1,550 mAh' });
  });

  test('preselects a firmware value that replaces another', () => {
    const proposal = buildProposal('fcVersion', '4.5.2');
    expect(describeCliChange(FILLED_VALUES, proposal).isPreselected).toBe(true);
  });

  test.each([
    ['name', 'Bando'],
    ['cells', 4],
    ['capacityMah', 1550],
    ['motorKv', 2750],
  ])('preselects %s only for an empty field', (field, value) => {
    const proposal = buildProposal(field, value);
    expect(describeCliChange(BLANK_VALUES, proposal).isPreselected).toBe(true);
    expect(describeCliChange(FILLED_VALUES, proposal)).toMatchObject({
      canApply: true,
      isPreselected: false,
    });
  });

  test('shows a value with a problem, and cannot apply it', () => {
    const proposal = buildProposal('cells', 14, 'Quadbay takes 1 to 12S.');
    expect(describeCliChange(BLANK_VALUES, proposal)).toMatchObject({
      newText: '14S',
      canApply: false,
      isPreselected: false,
    });
  });

  test.each([
    ['cells', 6, { power: { ...FILLED_VALUES.power, cells: ' 6s' } }],
    [
      'throttleExpo',
      0.2,
      { rates: { ...FILLED_VALUES.rates, throttleExpo: '0,2' } },
    ],
    [
      'rates',
      DRONE.rates,
      {
        rates: {
          ...FILLED_VALUES.rates,
          yaw: { ...FILLED_VALUES.rates.yaw, expo: '.3' },
        },
      },
    ],
  ])('sees no change in %s typed another way', (field, value, typedValues) => {
    expect(
      describeCliChange(
        { ...FILLED_VALUES, ...typedValues },
        buildProposal(field, value),
      ).canApply,
    ).toBe(false);
  });
});
