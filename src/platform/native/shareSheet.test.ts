import Share from 'react-native-share';
import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const shareReport = () =>
  shareSheet.shareFile('/cache/Fleet report.pdf', 'application/pdf');

test('shares a file URI, because Android shares a bare path as text', async () => {
  Share.open.mockResolvedValue({ success: true });
  await shareReport();
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/Fleet%20report.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test.each([
  ['an Android result', { success: true }, true],
  [
    'an Android dismissal',
    { success: false, dismissedAction: true, message: 'CANCELED' },
    false,
  ],
  [
    'an iOS activity',
    { success: true, message: 'com.apple.UIKit.activity.AirDrop' },
    true,
  ],
  [
    'an iOS dismissal',
    { success: false, dismissedAction: true, message: '' },
    false,
  ],
])(
  'reports whether %s confirms the share',
  async (_name, result, isConfirmed) => {
    Share.open.mockResolvedValue(result);
    expect(await shareReport()).toBe(isConfirmed);
  },
);
