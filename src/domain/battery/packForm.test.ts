import { buildFullDrone, buildPack } from '../../../test/builders';
import {
  createPackFormSchema,
  createPackFormValues,
  createPacks,
} from './packForm';

function submitForm(source, changes = {}) {
  const values = createPackFormValues(source);
  return createPackFormSchema(values.notes).safeParse({
    ...values,
    ...changes,
  });
}

function listErrors({ error }) {
  return error.issues.map(({ path, message }) => `${path}: ${message}`);
}

test('a label, a cell count and a connector are required', () => {
  expect(listErrors(submitForm())).toEqual([
    'label: Give this pack a label',
    'cells: Enter a number',
    'connector: Choose a connector',
  ]);
});

test.each([
  ['cells', '13', 'Enter 1 to 12S'],
  ['capacityMah', '5', 'Enter 50 to 30,000 mAh'],
  ['startingCycleCount', '-1', 'Enter 0 to 9,999 cycles'],
  ['quantity', '51', 'Enter 1 to 50 packs'],
  ['quantity', '', 'Enter a number'],
])('%s %j is refused', (field, text, expectedMessage) => {
  expect(listErrors(submitForm(buildPack(), { [field]: text }))).toEqual([
    `${field}: ${expectedMessage}`,
  ]);
});

test.each([
  { capacityMah: null },
  { purchaseDate: '2026-02-01', startingCycleCount: 40, notes: ' Puffy ' },
])('saving an untouched pack with %j changes nothing', fields => {
  const pack = buildPack(fields);
  expect({ ...pack, ...submitForm(pack).data }).toEqual({
    ...pack,
    quantity: 1,
  });
});

test('a drone’s power section prefills one pack', () => {
  expect(createPackFormValues(buildFullDrone().power)).toMatchObject({
    label: '',
    cells: '6',
    capacityMah: '1300',
    connector: 'XT60',
    quantity: '1',
  });
});

test('new packs are in storage, each with its own id and label', () => {
  const { data } = submitForm(buildPack({ label: 'GNB' }), { quantity: '2' });
  const [first, second] = createPacks(data, []);
  expect([first, second]).toMatchObject([
    { label: 'GNB #1', cells: 6, chargeState: 'storage', isRetired: false },
    { label: 'GNB #2', cells: 6, chargeState: 'storage', isRetired: false },
  ]);
  expect(first.id).not.toBe(second.id);
});
