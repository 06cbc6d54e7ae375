const MESSAGES = {
  tooLarge: 'File too large to open',
  tooLargeToSave: 'The text is over 5 MB, which is too large to save.',
  notText: "This isn't a Markdown or text file",
  unreadable: "Couldn't read the file. Open it again from the app that sent it.",
  diskFull: 'Your phone is out of storage. Free some space and try again.',
  writeFailed: "Couldn't save the change. Try again.",
  copyMissing: "The app's copy of this file is missing. Open the original again to restore it.",
  unknown: 'Something went wrong. Try again.',
};

export type FailureReason = keyof typeof MESSAGES;

/** An error whose message is written for the person using the app. */
export class Failure extends Error {
  override readonly name = 'Failure';

  constructor(
    readonly reason: FailureReason,
    options?: ErrorOptions,
  ) {
    super(MESSAGES[reason], options);
  }
}

/** Other errors are never shown as they are: native messages hold URIs. */
export function describeFailure(error: unknown): string {
  return error instanceof Failure ? error.message : MESSAGES.unknown;
}
