import { build, preview } from 'vite';

/** Serves a production build of the browser preview. */
export default async function serveBuild() {
  await build({ configFile: 'vite.config.mjs', logLevel: 'error' });
  const server = await preview({ configFile: 'vite.config.mjs' });
  return { url: server.resolvedUrls.local[0], close: server.close };
}
