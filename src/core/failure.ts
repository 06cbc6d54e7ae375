const MESSAGES = {
  tooLarge: 'File too large to open',
  tooLargeToSave: 'The text is over 5 MB, which is too large to save.',
  notText: "This isn't a Markdown or text file",
  unreadable: "Couldn't read the file. Open it again from the app that sent it.",
  diskFull: 'Your phone is out of storage. Free some space and try again.',
  writeFailed: "Couldn't save the change. Try again.",
  copyMissing: "The app's copy of this file is missing. Open the original again to restore it.",
  copyUnreadable: "Couldn't read the app's copy of this file. Try again.",
  documentGone: 'This file is no longer in the library.',
  folderGone: 'That folder no longer exists.',
  folderUnreadable: "Couldn't open that folder. Try again, or choose another.",
  badName: "That name can't be used.",
  shareFailed: "Couldn't share the file. Try again.",
  unknown: 'Something went wrong. Try again.',
};

export type FailureReason = keyof typeof MESSAGES;

/** An error whose message is written for the person using the app. */
export class Failure extends Error {
  override readonly name = 'Failure';

  constructor(
    readonly reason: FailureReason,
    options?: ErrorOptions & { message?: string },
  ) {
    super(options?.message ?? MESSAGES[reason], options);
  }
}

/** Other errors are never shown as they are: native messages hold URIs. */
export function describeFailure(error: unknown): string {
  return error instanceof Failure ? error.message : MESSAGES.unknown;
}

/** How Android, SQLite, iOS and browsers say it. Native errors carry no code for it. */
const OUT_OF_SPACE =
  /ENOSPC|No space left|SQLITE_FULL|disk is full|out of space|enough space|Code=640|QuotaExceeded/i;

/** Names the cause of an error from storage: a full disk, or else the given reason. */
export function toFailure(error: unknown, reason: FailureReason): Failure {
  if (error instanceof Failure) return error;
  return new Failure(OUT_OF_SPACE.test(String(error)) ? 'diskFull' : reason, { cause: error });
}
