import Slugger from 'github-slugger';
import type { Links } from 'marked';

import { setTaskBox } from '@/core/lines';

import type { Footnote } from '../markdown/rules/footnotes';
import { reslice } from './reslice';
import { bareSlice, type Slice, type SliceHeading } from './slice';
import { sliceText } from './slicer';

export interface PlacedSlice extends Slice {
  /** Its first line in the document, from 1. */
  line: number;
  /** The anchors of its Markdown headings. */
  anchors: string[];
  /** In the list of footnotes, the number of its first. */
  firstNote?: number;
}

/** A heading, with its line in the whole document. */
export type PlacedHeading = SliceHeading & { anchor: string };

const NOTES_A_SLICE = 25;

/** A text's slices and what they share: headings, links and footnotes. It grows on demand. */
export class DocumentIndex {
  readonly slices: PlacedSlice[] = [];
  readonly headings: PlacedHeading[] = [];
  readonly links = Object.create(null) as Links;
  readonly footnoteNumbers = new Map<string, number>();
  /** The boxes that have been changed on the page, by line. */
  readonly ticks = new Map<number, boolean>();
  /** The first line that is not yet indexed. */
  nextLine = 1;
  isComplete = false;

  private readonly slugger = new Slugger();

  private constructor(
    public text: string,
    private readonly unread: Iterator<Slice>,
    /** The text is only the start of the document. */
    readonly isPartial = false,
  ) {}

  static of(
    text: string,
    { isPartial = false, slices = sliceText(text) as Iterator<Slice> } = {},
  ): DocumentIndex {
    return new DocumentIndex(text, slices, isPartial);
  }

  /** The index of a new version of the text, which reuses what it can of this one. */
  revised(text: string): DocumentIndex {
    const slices = this.slices.filter(({ kind }) => kind !== 'footnotes');
    return new DocumentIndex(text, reslice(text, this.text, slices));
  }

  /** Adds the next slice. False when there is no more to add. */
  grow(): boolean {
    if (this.isComplete) return false;
    const next = this.unread.next();
    if (next.done) this.complete();
    else this.add(next.value);
    return true;
  }

  /** False when the line has no box. */
  setTask(line: number, checked: boolean): boolean {
    const slice = this.slices[this.positionOfLine(line)];
    const source = slice && setTaskBox(slice.source, line - slice.line + 1, checked);
    if (!source) return false;
    slice.source = source;
    this.ticks.set(line, checked);
    this.text = setTaskBox(this.text, line, checked) ?? this.text;
    return true;
  }

  /** Which slice a line begins in. */
  positionOfLine(line: number): number {
    const after = this.slices.findIndex((slice) => slice.line >= line);
    if (after < 0) return this.slices.length - 1;
    return this.slices[after]?.line === line ? after : Math.max(after - 1, 0);
  }

  private add(slice: Slice): void {
    const line = this.nextLine;
    const anchors: string[] = [];
    for (const heading of slice.headings) {
      const anchor = this.slugger.slug(heading.plainText);
      this.headings.push({ ...heading, line: line + heading.line, anchor });
      if (!heading.isHtml) anchors.push(anchor);
    }
    for (const { tag, href, title } of slice.definitions) this.links[tag] ??= { href, title };
    this.slices.push({ ...slice, line, anchors });
    this.nextLine += slice.lineCount;
  }

  /** Notes go last, in the order of their first mention. Those never mentioned are still shown. */
  private complete(): void {
    this.isComplete = true;
    if (this.isPartial) return;

    const all = this.slices.flatMap(({ footnotes }) => footnotes);
    const byLabel = new Map([...all].reverse().map((note) => [note.label, note]));
    const notes = new Set<Footnote>();
    for (const label of this.slices.flatMap(({ footnoteReferences }) => footnoteReferences)) {
      const note = byLabel.get(label);
      if (note && !notes.has(note)) this.footnoteNumbers.set(label, notes.add(note).size);
    }

    const ordered = [...new Set([...notes, ...all])];
    for (let first = 0; first < ordered.length; first += NOTES_A_SLICE) {
      const footnotes = ordered.slice(first, first + NOTES_A_SLICE);
      const source = footnotes.map((note) => note.source).join('\n');
      const slice = { ...bareSlice('footnotes', source), footnotes, lineCount: 1 };
      this.nextLine += 1;
      this.slices.push({ ...slice, line: this.nextLine, anchors: [], firstNote: first + 1 });
    }
  }
}
