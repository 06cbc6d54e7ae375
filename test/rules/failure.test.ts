import { describeFailure, Failure, toFailure } from '@/core/failure';

test.each([
  [new Error('java.io.IOException: write failed: ENOSPC (No space left on device)'), 'diskFull'],
  // AsyncStorage rejects a batch with a list of errors.
  [[new Error('database or disk is full (code 13 SQLITE_FULL)')], 'diskFull'],
  [new Error('Error Domain=NSCocoaErrorDomain Code=640'), 'diskFull'],
  [new DOMException('Storage is full', 'QuotaExceededError'), 'diskFull'],
  [new Error('EROFS (Read-only file system)'), 'writeFailed'],
  [new Failure('tooLarge'), 'tooLarge'],
])('the cause of %s is %s', (error, reason) => {
  expect(toFailure(error, 'writeFailed').reason).toBe(reason);
});

test('a native message is never shown', () => {
  const error = new Error('No access to content://mail/me@example.com/offer.md');
  expect(describeFailure(error)).toBe('Something went wrong. Try again.');
  expect(describeFailure(toFailure(error, 'writeFailed'))).toBe(
    "Couldn't save the change. Try again.",
  );
});
