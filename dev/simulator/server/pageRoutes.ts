import path from 'node:path';

import express, { type Router } from 'express';

const PAGE_DIRECTORY = path.join(__dirname, '../page');
const MAIL_TIMEOUT_MS = 3_000;

/** Returns the page's script and style sheet by file name. */
async function buildAssets(): Promise<Map<string, string>> {
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    entryPoints: [path.join(PAGE_DIRECTORY, 'main.tsx')],
    outdir: PAGE_DIRECTORY,
    write: false,
    bundle: true,
    minify: true,
    jsx: 'automatic',
    loader: { '.woff2': 'dataurl', '.woff': 'empty' },
  });
  return new Map(outputFiles.map((file) => [path.basename(file.path), file.text]));
}

/** Serves the page, which is bundled on its first request, and the mail of the API at `apiUrl`. */
export function createPageRoutes(apiUrl: string | undefined): Router {
  const router = express.Router();
  let assets: Promise<Map<string, string>> | undefined;

  router.get('/', (_request, response) => response.sendFile('index.html', { root: PAGE_DIRECTORY }));

  router.get('/assets/:fileName', async ({ params: { fileName } }, response) => {
    assets ??= buildAssets();
    const text = (await assets).get(fileName);
    if (text === undefined) response.sendStatus(404);
    else response.type(path.extname(fileName)).send(text);
  });

  router.get('/mail', async (_request, response) => {
    if (apiUrl === undefined) {
      response.json({ messages: [] });
      return;
    }
    try {
      const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
      const mailResponse = await fetch(new URL('/dev/mail', apiUrl), { signal });
      response.status(mailResponse.status).json(await mailResponse.json());
    } catch {
      response.sendStatus(502);
    }
  });
  return router;
}
