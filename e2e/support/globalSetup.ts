import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createServer } from 'node:http';
import getPort from 'get-port';
import sirv from 'sirv';
import { DEV_SERVER_BINARY } from './DevServer';

const PREVIEW_DIRECTORY = 'build/preview';

function buildPreview(): void {
  // The bundle goes to the path from which Metro serves it, so that preview.html works for both.
  const options = `--platform web --dev false --minify false --reset-cache false --entry-file dev/index.tsx --bundle-output ${PREVIEW_DIRECTORY}/dev/index.bundle --assets-dest ${PREVIEW_DIRECTORY}`;
  execFileSync('npx', ['expo', 'export:embed', ...options.split(' ')], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  cpSync('dev/public', PREVIEW_DIRECTORY, { recursive: true });
}

/** Builds the dev server and the app preview, and serves the preview on loopback until teardown. */
export default async function setUpSuite() {
  execFileSync('go', [
    '-C',
    'server',
    'build',
    '-o',
    DEV_SERVER_BINARY,
    './dev',
  ]);
  buildPreview();

  const port = await getPort();
  const previewServer = createServer(sirv(PREVIEW_DIRECTORY)).listen(
    port,
    '127.0.0.1',
  );
  await once(previewServer, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${port}/preview.html`;
  return () => previewServer.close();
}
