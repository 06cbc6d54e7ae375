import { startPreview } from './previewServer';

// A signal alone would skip the exit handler that deletes the build.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

void startPreview(Number(process.env.PORT ?? 4173)).then(({ url }) =>
  console.log(`Uncrease is at ${url}`),
);
