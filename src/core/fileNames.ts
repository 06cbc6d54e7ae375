import { utf8fromString } from '@exodus/bytes/utf8.js';

import { firstHeading } from './markdownFacts';
import { MAX_DOCUMENT_NAME_LENGTH, shorten, tidyName } from './names';

const UNTITLED = 'Untitled';
const MAX_HEADING_NAME_LENGTH = 80;
/** File systems allow 255, and the app that receives a file may add to its name. */
const MAX_FILE_NAME_BYTES = 200;

const MARKDOWN_EXTENSION = /\.(?:md|markdown|mdown|mkdn?)$/i;
/** What a provider gives in place of a name. */
const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}(?:\.bin)?$/i;
const FORBIDDEN_IN_FILE_NAMES = /[\\/:*?"<>|]/g;
/** Direction overrides can disguise an extension, and half a surrogate pair cannot be encoded. */
const UNPRINTABLE = /[\u202a-\u202e\u2066-\u2069\ud800-\udfff]/;

export function isMarkdownFileName(fileName: string): boolean {
  return MARKDOWN_EXTENSION.test(fileName);
}

/** The sender's file name less its Markdown extension, else the first heading, else "Untitled". */
export function displayNameFor(fileName: string | null, text: string): string {
  const name = tidyName(fileName ?? '')
    .replace(MARKDOWN_EXTENSION, '')
    .trim();
  if (name && !UUID.test(name)) return shorten(name, MAX_DOCUMENT_NAME_LENGTH);
  return shorten(tidyName(firstHeading(text) ?? ''), MAX_HEADING_NAME_LENGTH) || UNTITLED;
}

/** The name of a Document that was split off from another, such as "Plan (my changes)". */
export function variantName(displayName: string, variant: string): string {
  const suffix = ` (${variant})`;
  return shorten(displayName, MAX_DOCUMENT_NAME_LENGTH - suffix.length) + suffix;
}

/** A name that any file system takes, and that stays inside its directory. */
export function safeFileName(displayName: string, extension: 'md' | 'pdf'): string {
  let name = '';
  let bytes = 0;
  for (const character of tidyName(displayName).replace(FORBIDDEN_IN_FILE_NAMES, '-')) {
    if (character.length === 1 && UNPRINTABLE.test(character)) continue;
    bytes += utf8fromString(character).length;
    if (bytes > MAX_FILE_NAME_BYTES) break;
    name += character;
  }
  return `${name.replace(/^[.\s]+|[.\s]+$/g, '') || UNTITLED}.${extension}`;
}
