import { parse } from 'stacktrace-parser';

const ERROR_TYPES = [
  'Error',
  'Failure',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
] as const;
const MAX_FRAMES = 30;

/** Holds no free text at all. The build's source map turns a position into a file and function. */
export interface ErrorReport {
  type: (typeof ERROR_TYPES)[number] | 'Other';
  frames: { line: number; column: number }[];
}

export function reportError(error: unknown): ErrorReport {
  if (!(error instanceof Error)) return { type: 'Other', frames: [] };
  return {
    type: ERROR_TYPES.find((type) => type === error.name) ?? 'Other',
    frames: framesOf(error).slice(0, MAX_FRAMES),
  };
}

function framesOf({ stack = '', message }: Error): ErrorReport['frames'] {
  // A stack opens with the type and the message, whose own lines can look like frames.
  const afterType = stack.replace(/^\w+:? ?/, '');
  if (!afterType.startsWith(`${message}\n`)) return [];

  return parse(afterType.slice(message.length)).flatMap(({ file, lineNumber: line, column }) =>
    line === null || column === null || file?.endsWith('InternalBytecode.js')
      ? []
      : [{ line, column }],
  );
}
