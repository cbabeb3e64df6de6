import {
  calculateEntryLimit,
  calculatePhotoLimits,
  MAX_REPORT_DRONE_COUNT,
} from './reportLimits';

test.each([
  [1, 1000],
  [50, 480],
  [200, 240],
  [MAX_REPORT_DRONE_COUNT, 240],
])('%i photos get a long edge of %i pixels', (photoCount, expectedEdge) => {
  expect(calculatePhotoLimits(photoCount).maxLongEdge).toBe(expectedEdge);
});

test.each([
  [1, 2000],
  [20, 100],
  [MAX_REPORT_DRONE_COUNT, 10],
])('%i drones get %i log entries each', (droneCount, expectedLimit) => {
  expect(calculateEntryLimit(droneCount)).toBe(expectedLimit);
});
