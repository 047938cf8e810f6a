import { AppError, toAppError } from '../../../src/core/errors/app-error';

it.each([
  'java.io.IOException: write failed: ENOSPC (No space left on device)',
  'You can’t save the file “chat” because the volume “User” is out of space.',
])('recognises a full disk in "%s"', (message) => {
  expect(toAppError(new Error(message), 'printFailed').code).toBe('storageFull');
});

it('gives an unknown failure the fallback code', () => {
  expect(toAppError(new Error('renderer ended'), 'printFailed').code).toBe('printFailed');
});

it('keeps the code of an expected failure', () => {
  expect(toAppError(new AppError('cancelled', 'signal was aborted'), 'printFailed').code).toBe('cancelled');
});
