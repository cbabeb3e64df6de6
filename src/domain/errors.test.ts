import { describeError, UserFacingError } from './errors';

const FAILURE_TITLE = 'Could not save';

test('an error that is written for the pilot is shown as it is', () => {
  const error = new UserFacingError('Your fleet is full', 'Delete one.');

  expect(describeError(error, FAILURE_TITLE)).toEqual({
    title: 'Your fleet is full',
    detail: 'Delete one.',
  });
});

test.each([
  'write failed: ENOSPC (No space left on device)',
  'Error code 13: database or disk is full',
  '“a.jpg” couldn’t be copied because there isn’t enough space.',
  'You can’t save the file “a.jpg” because the volume “User” is out of space.',
])('%j is explained as full storage', message => {
  expect(describeError(new Error(message), FAILURE_TITLE)).toEqual({
    title: FAILURE_TITLE,
    detail: expect.stringContaining('out of storage'),
  });
});

test.each([new Error('EIO'), 'EIO'])(
  'any other failure names its cause',
  error => {
    expect(describeError(error, FAILURE_TITLE).detail).toContain('Cause: EIO');
  },
);
