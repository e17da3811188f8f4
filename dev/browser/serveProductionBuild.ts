import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build, type InlineConfig, preview } from 'vite';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Builds `rootDirectory` with the preview's configuration, and serves it on loopback. */
export async function serveProductionBuild(rootDirectory = 'dev'): Promise<PreviewServer> {
  const outDir = await mkdtemp(path.join(tmpdir(), 'alongside-preview-'));
  const config: InlineConfig = {
    configFile: path.resolve('dev/vite.config.mts'),
    root: path.resolve(rootDirectory),
    logLevel: 'error',
    build: { outDir },
    preview: { port: 0 },
  };
  await build(config);
  const server = await preview(config);
  const { port } = server.httpServer.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${port}/`,
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
