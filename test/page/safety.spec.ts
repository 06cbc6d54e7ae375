// A document is a stranger's text.
import { expect, frames, test } from './reader';

const PIXEL = 'data:image/gif;base64,R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==';
const AWAY = 'https://away.invalid';

const HOSTILE = [
  '<script>window.ran = true</script>',
  '<img src="x" onerror="window.ran = true">',
  `<img src="${PIXEL}" onload="window.ran = true" srcset="${AWAY}/a 2x">`,
  `<picture><source srcset="${AWAY}/b"><img src="${AWAY}/c"></picture>`,
  `<table background="${AWAY}/d"><tr><td><pre><img src="${AWAY}/e"></pre></table>`,
  '<svg onload="window.ran = true"><a href="x">y</a></svg>',
  '<details open ontoggle="window.ran = true">x</details>',
  '<iframe srcdoc="<script>parent.ran = true</script>"></iframe>',
  `<form action="${AWAY}"><button class="copy">Go</button></form>`,
  `<meta http-equiv="refresh" content="0;url=${AWAY}"><base href="${AWAY}">`,
  `<link rel="stylesheet" href="${AWAY}/f"><video src="${AWAY}/g" autoplay></video>`,
  '<style>article { display: none }</style>',
  '<div style="position:fixed;inset:0" popover hidden>cover</div><dialog open>x</dialog>',
  '<input type="checkbox" data-line="0"> <kbd><input/type=checkbox data-line=0></kbd>',
  '<div title="\n\n<input type="checkbox" data-line="0">',
  '<figure class="diagram" data-source="graph TD;A"></figure>',
  '<pre><code class="language-mermaid">graph TD;A</code></pre>',
  '<div x=\'"\' /class=maths a="b"class="maths">x</div>',
  '<a id="ReactNativeWebView" name="querySelector"></a>',
  `$\\href{${AWAY}}{x} \\includegraphics{${AWAY}/h} \\htmlStyle{position:fixed}{x}$`,
];

test('it runs nothing, fetches nothing, restyles nothing and forges nothing', async ({
  page,
  reader,
}) => {
  const attempts: string[] = [];
  await page.route('**', (route) => (attempts.push(route.request().url()), route.abort()));
  // The policy is the second lock. Nothing should even reach it.
  page.on(
    'console',
    (message) => /Security Policy/.test(message.text()) && attempts.push(message.text()),
  );

  await reader.show(HOSTILE.join('\n\n'));
  await expect(page.locator('.maths.typeset')).toHaveCount(1);
  await frames(page);

  const forbidden =
    'script, style, link, meta, base, iframe, form, input, dialog, video, svg, .diagram, [srcset], ' +
    '[background], [hidden], [popover], [style]:not(.katex *), .katex :is(a, img), img[src^=http]';
  await expect(page.locator('.slice').locator(forbidden)).toHaveCount(0);
  expect(await page.evaluate(() => 'ran' in window)).toBe(false);
  expect(attempts).toEqual([]);
  expect(reader.heard('needBundle')).toEqual([{ type: 'needBundle', bundle: 'maths' }]);
});

test('its policy allows one script and no source but data', async ({ page, reader }) => {
  await reader.show('Text');
  const policy = await page.locator('[http-equiv=Content-Security-Policy]').getAttribute('content');
  expect(policy).toMatch(/^default-src 'none'; script-src 'sha256-[^' ]+';/);
  expect(policy).not.toMatch(/https?:|\*|'self'|eval/);
  await page.evaluate(() => {
    document.body.appendChild(document.createElement('script')).text = 'window.ran = true';
  });
  expect(await page.evaluate(() => 'ran' in window)).toBe(false);
});

test('a formula cannot cover the text around it', async ({ page, reader }) => {
  await reader.show('First\n\nSecond\n\nThird\n\n$\\smash{\\rule{10em}{10em}}$');
  await expect(page.locator('.maths.typeset')).toHaveCount(1);
  expect(await page.evaluate(() => document.elementFromPoint(40, 70)?.textContent)).toBe('Second');
});

test('a message that a window posts is not taken for the app', async ({ page, reader }) => {
  await reader.show('Ours');
  await page.evaluate(() =>
    postMessage(JSON.stringify({ type: 'show', text: 'Theirs', line: 1 }), '*'),
  );
  await frames(page);
  await expect(page.locator('article')).toHaveText('Ours');
});

test('every link is left to the app, and the page stays where it is', async ({ page, reader }) => {
  const links = {
    web: [`${AWAY}/a?b=1&c=2`],
    mail: ['mailto:team@example.com'],
    file: ['docs/other.md'],
    app: ['obsidian://open'],
    nowhere: ['#nowhere'],
    script: ['javascript:window.ran=true', 'about:blank'],
  };
  await reader.show(
    Object.entries(links)
      .map(([name, [url]]) => `[${name}](${url})`)
      .join('\n\n'),
  );
  for (const [name, urls] of Object.entries(links)) {
    const tapped = reader.next('linkTap');
    await page.getByRole('link', { name }).tap();
    expect((await tapped).url).toBe(urls.at(-1));
  }
  expect(page.url()).toBe('about:blank');
  expect(await page.evaluate(() => 'ran' in window)).toBe(false);
});

test('a remote image is asked for on a tap, and can be tried again', async ({ page, reader }) => {
  const url = `${AWAY}/chart.png`;
  await reader.show(`![Inside](${PIXEL}) ![Chart](${url}) ![Other](${AWAY}/other.png)`);
  await expect(page.getByRole('img')).toHaveCount(1);
  const placeholder = page.getByRole('button', { name: 'Chart' });
  await expect(placeholder).toContainText('away.invalid');

  for (const dataUri of [null, 'data:image/png;base64,AAAA']) {
    await placeholder.tap();
    await reader.send({ type: 'image', url, dataUri });
    await expect(placeholder).toContainText("Couldn't load");
  }
  await placeholder.tap();
  await reader.send({ type: 'image', url, dataUri: PIXEL });
  await expect(page.getByRole('img', { name: 'Chart' })).toHaveAttribute('src', PIXEL);
  expect(reader.heard('imageTap').map((tap) => tap.url)).toEqual([url, url, url]);
});
