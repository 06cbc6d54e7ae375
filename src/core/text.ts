import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { windows1252fromString, windows1252toString } from '@exodus/bytes/single-byte.js';
import { utf16fromStringLoose, utf16toString } from '@exodus/bytes/utf16.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';

import { normalizeLineEnds } from './lines';

type Encoding = 'utf-8' | 'utf-16le' | 'utf-16be' | 'windows-1252';

/** All that it takes to write a file again, byte for byte. */
export interface StoredText {
  /** With the file's own line ends. */
  raw: string;
  encoding: Encoding;
  hasByteOrderMark: boolean;
}

export interface DecodedText extends StoredText {
  /** With `\n` line ends. */
  text: string;
}

interface Codec {
  decode(bytes: Uint8Array): string;
  encode(text: string): Uint8Array;
}

const BYTE_ORDER_MARK = '\uFEFF';

// The loose encoders, so that half an emoji left by a keyboard cannot block a save.
const CODECS: Record<Encoding, Codec> = {
  'utf-8': { decode: utf8toString, encode: utf8fromStringLoose },
  'utf-16le': {
    decode: (bytes) => utf16toString(bytes, 'uint8-le'),
    encode: (text) => utf16fromStringLoose(text, 'uint8-le'),
  },
  'utf-16be': {
    decode: (bytes) => utf16toString(bytes, 'uint8-be'),
    encode: (text) => utf16fromStringLoose(text, 'uint8-be'),
  },
  'windows-1252': { decode: windows1252toString, encode: windows1252fromString },
};

/** What the byte-order mark says, else UTF-8, else the web's Latin-1, which takes any bytes. */
export function decodeText(bytes: Uint8Array): DecodedText {
  try {
    return decodeAs(getBOMEncoding(bytes) ?? 'utf-8', bytes);
  } catch {
    return decodeAs('windows-1252', bytes);
  }
}

function decodeAs(encoding: Encoding, bytes: Uint8Array): DecodedText {
  const whole = CODECS[encoding].decode(bytes);
  const hasByteOrderMark = whole.startsWith(BYTE_ORDER_MARK);
  const raw = hasByteOrderMark ? whole.slice(1) : whole;
  return { text: normalizeLineEnds(raw), raw, encoding, hasByteOrderMark };
}

/** Throws when the encoding lacks one of the characters. */
export function encodeText({ raw, encoding, hasByteOrderMark }: StoredText): Uint8Array {
  return CODECS[encoding].encode(hasByteOrderMark ? BYTE_ORDER_MARK + raw : raw);
}
