import { buildDrone, buildFullDrone } from '../../../test/builders';
import { formatDroneSubtitle, listDroneTags, listPowerRows } from './fieldRows';

test('a card lists only the tags that are recorded', () => {
  expect(listDroneTags(buildFullDrone(), 'g')).toEqual(['6S', '648 g', '5.1″']);
  expect(listDroneTags(buildDrone(), 'g')).toEqual([]);
});

test('the subtitle has no separator without a frame', () => {
  expect(formatDroneSubtitle(buildFullDrone())).toBe('Freestyle · Apex 5');
  expect(formatDroneSubtitle(buildDrone())).toBe('Freestyle');
});

test('a pack count of zero is shown as a value', () => {
  expect(listPowerRows(buildDrone({ power: { packCount: 0 } }))).toContainEqual(
    {
      label: 'Preferred pack count',
      value: '0',
    },
  );
});
