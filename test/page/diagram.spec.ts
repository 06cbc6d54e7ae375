import type { Locator, Page } from '@playwright/test';

import { schemes } from '../../src/theme/tokens';
import { DIAGRAM_TYPES, showDiagram, tapDiagram } from '../support/diagrams';
import { expect, test } from './reader';

/** The best contrast between a screenshot's commonest colour and any other in it. */
async function contrastIn(page: Page, target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!;
  const clip = { x: x - 2, y: y - 2, width: width + 4, height: height + 4 };
  const png = (await page.screenshot({ clip })).toString('base64');
  return page.evaluate(async (data) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${data}` });
    await image.decode();
    const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    canvas.drawImage(image, 0, 0);
    const pixels = canvas.getImageData(0, 0, image.width, image.height).data;
    const linear = (at: number) => ((pixels[at]! / 255 + 0.055) / 1.055) ** 2.4;
    const counts = new Map<number, number>();
    for (let at = 0; at < pixels.length; at += 4) {
      const light = 0.05 + 0.2126 * linear(at) + 0.7152 * linear(at + 1) + 0.0722 * linear(at + 2);
      counts.set(light, (counts.get(light) ?? 0) + 1);
    }
    const [ground] = [...counts].sort((one, other) => other[1] - one[1])[0]!;
    return Math.max(...[...counts.keys()].map((light) => Math.max(light / ground, ground / light)));
  }, png);
}

test.use({ deviceScaleFactor: 3 });

const AUTHOR_COLOURED = [
  `%%{init: {"theme": "base", "themeVariables": {"lineColor": "#222", "textColor": "#222"}}}%%
  flowchart TD
    A[Pale] -->|Edge| B[Deep] --> C[White] --> D[Grey] --> E[Clear]
    subgraph S[Group]
      D
    end
    style A fill:#e3f2fd
    style B fill:#102040
    style C fill:LightYellow,color:#fff
    style D fill:#777
    style E fill:none,color:#000
    style S fill:#fffde7,color:#000`,
  `sequenceDiagram
    box rgb(240,240,255) Ours
      participant A
    end
    rect rgb(20,30,90)
      A->>B: Inside
    end
    B->>A: Across`,
];

for (const scheme of ['dark', 'light'] as const) {
  test(`every diagram type draws in the ${scheme} theme`, async ({ page, reader }) => {
    await reader.setAppearance({ scheme });
    for (const source of DIAGRAM_TYPES) await showDiagram(page, reader, source);
    expect(reader.heard('diagramError')).toEqual([]);

    const drawing = await showDiagram(page, reader, 'flowchart TD\n Cart');
    await expect(drawing.locator('rect')).toHaveAttribute('stroke', schemes[scheme].accent);
  });

  test(`labels read on an author's colours in the ${scheme} theme`, async ({ page, reader }) => {
    await reader.setAppearance({ scheme });
    for (const source of AUTHOR_COLOURED) {
      const labels = await (await showDiagram(page, reader, source)).locator('text').all();
      expect(labels.length).toBeGreaterThan(5);
      for (const label of labels) {
        expect(await contrastIn(page, label), (await label.textContent())!).toBeGreaterThan(4.5);
      }
    }
  });
}

test('labels written as HTML show their words, and a condition is not split', async ({
  page,
  reader,
}) => {
  const flow = await showDiagram(
    page,
    reader,
    'flowchart TD\n A["<small><code>run()</code></small> List<span>"]',
  );
  await expect(flow.locator('text')).toHaveText('run() List<span>');

  const sequence = await showDiagram(
    page,
    reader,
    'sequenceDiagram\n alt approved\n A->>B: Pay\n end',
  );
  await expect(sequence.getByText('[approved]').locator('tspan')).toHaveCount(0);
  await expect(sequence.getByText('[approved]')).toBeVisible();
});

test('a line too dark for the dark theme is lightened', async ({ page, reader }) => {
  const drawing = await showDiagram(
    page,
    reader,
    'flowchart LR\n A ---- B\n linkStyle 0 stroke:#111',
  );
  const stroke = await drawing.locator('path').first().getAttribute('stroke');
  expect(parseInt(stroke!.slice(1, 3), 16)).toBeGreaterThan(0x80);
});

test('a diagram cannot restyle the page, link, fetch, run script or forge a block', async ({
  page,
  reader,
}) => {
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  await page.route('**', (route) => route.abort());
  const drawing = await showDiagram(
    page,
    reader,
    `%%{init: {"securityLevel": "loose", "theme": "forest", "themeCSS": "body{display:none}", "output": {"cssVariables": true}}}%%
    flowchart TD
      A["<img src=x onerror=alert(1)><input type=checkbox>"]:::diagram --> B[Kept]
      C@{ img: "https://example.invalid/pixel.png", label: "Remote" }
      D@{ img: "pixel.png", label: "Relative" }
      click A "javascript:alert(1)"
      click B "other.md"
      style A position:fixed,width:100vw`,
  );

  await expect(drawing.locator('style, script, foreignObject, img, image, input')).toHaveCount(0);
  await expect(drawing.locator('[href], [class], [style], [onerror]')).toHaveCount(0);
  expect(await drawing.innerHTML()).not.toContain('var(');
  expect(await drawing.innerHTML()).toContain(schemes.dark.accent);
  expect(await tapDiagram(reader, drawing.getByText('Kept'))).toContain('>Kept<');
  expect([...requests, ...reader.heard('linkTap')]).toEqual([]);
});

test("the viewer's copy has every shape and label where the page has it", async ({
  page,
  reader,
}) => {
  for (const source of DIAGRAM_TYPES) {
    const drawing = await showDiagram(page, reader, source);
    const misplaced = await drawing.evaluate(
      (shown: SVGSVGElement, markup) => {
        const stage = document.body.appendChild(document.createElement('div'));
        stage.innerHTML = shown.outerHTML + markup;
        const [original, copy] = [...stage.children].map((svg) => {
          const { width, height } = (svg as SVGSVGElement).viewBox.baseVal;
          svg.setAttribute(
            'style',
            `position:fixed;inset:0;width:${width}px;height:${height}px;text-rendering:geometricPrecision`,
          );
          const parts = [...svg.querySelectorAll('*')];
          const shapes = parts
            .filter((part) => part instanceof SVGGeometryElement)
            .map((shape) => ({ name: shape.localName, box: shape.getBoundingClientRect() }));
          const words = parts
            .filter((part) => part instanceof SVGTextContentElement)
            .flatMap((label) => [...label.childNodes].filter((node) => node instanceof Text))
            .filter(({ data }) => data.trim())
            .map((text) => {
              const range = new Range();
              range.setStart(text, text.data.search(/\S/));
              range.setEnd(text, text.data.trimEnd().length);
              return { name: text.data.trim(), box: range.getBoundingClientRect() };
            });
          return [...shapes, ...words];
        });
        stage.remove();
        const sides = ['left', 'top', 'right', 'bottom'] as const;
        return original!
          .filter(
            ({ name, box }) =>
              !copy!.some(
                (other) =>
                  other.name === name &&
                  sides.every((side) => Math.abs(other.box[side] - box[side]) < 2),
              ),
          )
          .map(({ name }) => name);
      },
      await tapDiagram(reader, drawing),
    );
    expect.soft(misplaced, source.split('\n')[0]).toEqual([]);
  }
});

test('a full-width diagram starts below the expand icon', async ({ page, reader }) => {
  const svg = await showDiagram(page, reader, 'sequenceDiagram\n A->>B: One\n B->>C: Two');
  const iconBottom = await page.getByRole('button', { name: 'Open diagram' }).evaluate((button) => {
    const { top, height } = button.getBoundingClientRect();
    const iconHeight = parseFloat(getComputedStyle(button, '::before').height);
    return top + (height + iconHeight) / 2;
  });
  expect((await svg.boundingBox())!.y).toBeGreaterThanOrEqual(iconBottom);
});

test('the axis labels of a Gantt chart do not overlap', async ({ page, reader }) => {
  const svg = await showDiagram(page, reader, 'gantt\n Write :2024-01-01, 120d');
  const bounds = await svg
    .locator('text', { hasText: '2024-' })
    .evaluateAll((labels) => labels.map((label) => label.getBoundingClientRect()));

  const gaps = bounds.slice(1).map(({ left }, index) => left - bounds[index]!.right);
  expect(gaps.length).toBeGreaterThan(4);
  expect(Math.min(...gaps)).toBeGreaterThan(0);
});
