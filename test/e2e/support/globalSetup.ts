import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {FullConfig} from '@playwright/test';
import {findFreePort, startServer} from '../../support/serverProcess';

async function startPreview(buildDirectory: string) {
  // A development build keeps React's warnings, which fail a test.
  process.env.NODE_ENV = 'development';
  const vite = await import('vite');
  const config = {
    configFile: require.resolve('../../../dev/preview/vite.config.mts'),
    mode: 'development',
    logLevel: 'error',
    build: {outDir: buildDirectory},
  } as const;
  await vite.build(config);
  const port = await findFreePort();
  const previewServer = await vite.preview({...config, preview: {port}});
  return {url: `http://127.0.0.1:${port}`, stop: () => previewServer.close()};
}

/** Starts the preview and the server that all tests of a run use. Returns the teardown. */
export default async function startServices(config: FullConfig) {
  const {outputDir} = config.projects[0]!;
  const preview = await startPreview(path.join(outputDir, 'build'));
  const server = await startServer({isSeeded: true});
  process.env.E2E_PREVIEW_URL = preview.url;
  process.env.E2E_SERVER_URL = server.url;

  return async () => {
    await Promise.all([preview.stop(), server.stop()]);
    await writeFile(path.join(outputDir, 'server.log'), server.getOutput());
  };
}
