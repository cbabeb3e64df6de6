import { fireEvent, screen } from '@testing-library/react-native';
import { buildDrone, buildFullDrone } from '../builders';
import { buildRates } from '../rateBuilders';
import { listCardNames, openDrone, openTab } from './fleetSteps';
import { answerDialog, press, startApp } from './renderApp';
import { readDrones } from './storage';

const LOCAL_NOON = new Date(2026, 2, 12, 12).toISOString();

function listMissingTexts(texts: string[]): string[] {
  return texts.filter(text => screen.queryAllByText(text).length === 0);
}

test('the five tabs show every field', async () => {
  await startApp({ drones: [buildFullDrone({ createdAt: LOCAL_NOON })] });
  await openDrone('Fiver');
  const expectedTexts = {
    General:
      'Fiver|Freestyle|Ready|Apex 5|225 mm|5.1 in|412 g|648 g|12 Mar 2026|Updated',
    Components:
      '2207|1,950 KV|SpeedyBee F405 V4|55A 4-in-1|DJI O3|DJI O3 camera|ELRS 2.4 GHz|LHCP stubby|M10',
    Power: '6S|LiPo|1,300 mAh|XT60|6',
    Software:
      'Betaflight 4.5.1|SPEEDYBEEF405V4|Bluejay 0.21|48 kHz PWM|Actual|160|760|0.3|0.2',
    Notes: 'Camera angle 25°.',
  };

  for (const [tabLabel, texts] of Object.entries(expectedTexts)) {
    await openTab(tabLabel);
    expect(listMissingTexts(texts.split('|'))).toEqual([]);
  }
});

test('the rates table uses the labels and the scale of the rate type', async () => {
  const rates = buildRates('Raceflight', 400, 50, 0.29);
  await startApp({ drones: [buildDrone({ rates })] });

  await openDrone('Fiver', 'Software');

  expect(
    screen.getByLabelText(
      'Yaw: Rate 400, Acro+ 50, Expo 29, Full stick °/s 600',
    ),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Default')).toBeNull();
});

test('untouched rates are marked Default, and missing firmware reads Not set', async () => {
  await startApp({ drones: [buildDrone()] });

  await openDrone('Fiver', 'Software');

  expect(screen.getByText('Default')).toBeOnTheScreen();
  expect(screen.getAllByText('Not set')).toHaveLength(2);
});

test('the status badge changes the status and nothing else', async () => {
  const drone = buildFullDrone();
  const platform = await startApp({ drones: [drone] });
  await openDrone('Fiver');

  await press('Status: Ready');
  await press('Maintenance', 'radio');

  expect(screen.getByLabelText('Status: Maintenance')).toBeOnTheScreen();
  expect(await readDrones(platform)).toEqual([
    { ...drone, status: 'maintenance', updatedAt: expect.any(String) },
  ]);
});

test('Delete asks first and then returns to the list', async () => {
  const platform = await startApp({
    drones: [buildDrone(), buildDrone({ name: 'Whoop' })],
  });
  await openDrone('Fiver');

  await press('Delete');
  expect(platform.device.dialog.title).toBe('Delete Fiver?');
  await answerDialog(platform, 'Delete');

  expect(listCardNames()).toEqual(['Whoop']);
});

test('a photo that fails to load gives way to the placeholder', async () => {
  await startApp({ drones: [buildDrone({ photoUri: 'missing.jpg' })] });
  await openDrone('Fiver');

  fireEvent(screen.getByLabelText('Photo of Fiver'), 'error', {
    nativeEvent: { error: 'no such file' },
  });

  expect(screen.queryByLabelText('Photo of Fiver')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Fiver' })).toBeOnTheScreen();
});

test('a drone whose photo file is missing is duplicated without a photo', async () => {
  const platform = await startApp({
    drones: [buildDrone({ photoUri: 'missing.jpg' })],
  });
  await openDrone('Fiver');

  await press('Duplicate');

  expect((await readDrones(platform))[1]).toMatchObject({
    name: 'Fiver (copy)',
    photoUri: null,
  });
});
