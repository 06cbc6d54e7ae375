// Follows real diagrams through react-native-svg's parser, down to the props of its native views.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { render } from '@testing-library/react-native';
import { SvgAst } from 'react-native-svg';

import { parseDrawing } from '@/features/diagram/parseDrawing';
import { fonts } from '@/theme/tokens';

import { DIAGRAM_TYPES } from '../support/diagrams';
import { isAndroid } from './fakes/storage';

const AWKWARD = `flowchart TD
  A["Q&A <Row> #quot;it's#quot; &amp;lt;"] e1@--> B[Linked] --> C[خطة البحث] --> D[योजना] --> E[数据 😀]
  e1@{ animate: true }
  click B "other.md"
  style A fill:LightBlue,font-size:1.2rem,stroke-width:2PX,stroke-dasharray:5 5
  style B fill:#ff000080,font-size:large,opacity:0.5,text-decoration:underline line-through`;

const SOURCES = [...DIAGRAM_TYPES, AWKWARD];

const DRAWN_NATIVELY = new Set(
  `svg defs linearGradient stop rect circle ellipse line path polygon polyline text image
  xmlns viewBox id gradientUnits offset stop-color stop-opacity transform d points
  x y width height rx ry cx cy r x1 y1 x2 y2 fill fill-opacity fill-rule stroke stroke-opacity
  stroke-width stroke-linecap stroke-linejoin stroke-dasharray stroke-dashoffset
  text-anchor inline-size letter-spacing font-size font-family font-weight font-style`.split(/\s+/),
);

let drawn: { labels: string[]; svg: string }[];

beforeAll(() => {
  const program = ['--import', 'tsx', join(__dirname, '../support/drawForViewer.ts')];
  const input = JSON.stringify(SOURCES);
  drawn = JSON.parse(execFileSync(process.execPath, program, { input }).toString());
});

function nativeViews(svg: string) {
  const { root } = render(<SvgAst ast={parseDrawing(svg).ast} />);
  const all = root.findAll(({ type }) => typeof type === 'string');
  return (name: RegExp) =>
    all.filter(({ type }) => name.test(String(type))).map(({ props }) => props);
}

const letters = (texts: string[]) => texts.join('').replace(/\s/g, '');

describe.each(SOURCES.map((source, index) => [source.split(/\s/)[0], index] as const))(
  '%s',
  (_, index) => {
    test('keeps every label, in a font that the phone has', () => {
      const { labels, svg } = drawn[index]!;
      const views = nativeViews(svg);

      expect(labels).not.toEqual([]);
      expect(letters(views(/TSpan/).map(({ content }) => content))).toBe(letters(labels));
      for (const { font } of views(/SVGText/)) {
        expect([...Object.values(fonts), 'System']).toContain(font.fontFamily);
        expect(font.fontSize).toBeGreaterThan(0);
      }
    });

    test('holds nothing that native code cannot draw', () => {
      const { svg } = drawn[index]!;
      const names = [...svg.matchAll(/<(\w+)| ([\w:-]+)="/g)].map(([, tag, name]) => tag ?? name!);
      expect(names.filter((name) => !DRAWN_NATIVELY.has(name))).toEqual([]);

      const complaints = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
      const shapes = nativeViews(svg)(/Rect|Circle|Ellipse|Line$|Path|SVGText/);
      expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
      expect(shapes).toHaveLength(svg.match(/ fill="/g)!.length);
      expect(shapes.filter(({ fill }) => !fill)).toHaveLength(svg.split('fill="none"').length - 1);
      for (const { strokeWidth = 1, width = 0, matrix = [] } of shapes) {
        expect([strokeWidth, width, ...matrix].every(Number.isFinite)).toBe(true);
      }
    });
  },
);

test('`inlineSize` is set only on Android, for scripts that need shaping', () => {
  const spans = nativeViews(drawn.at(-1)!.svg)(/TSpan/);
  const shaped = spans.filter(({ inlineSize }) => inlineSize > 0);
  expect(shaped.map(({ content }) => content)).toEqual(isAndroid ? ['خطة البحث', 'योजना'] : []);
});
