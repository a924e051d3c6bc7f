import { proxy, wrap } from 'comlink';
import { createEngine } from '../createEngine';
import type { StartHost } from './browserWorker';

/** In a browser, a photo's URI is a blob URL. Everything is loaded once this resolves. */
export async function createBrowserEngine() {
  const worker = new Worker(new URL('./browserWorker.ts', import.meta.url), { type: 'module' });
  const host = await wrap<StartHost>(worker)();
  return createEngine({
    formats: host.formats,
    freeMemory: host.freeMemory,
    fileSize: host.fileSize,
    readFile: host.readFile,
    decode: host.decode,
    describe: host.describe,
    scan: host.scan,
    measure: host.measure,
    writePng: (photo, request, onProgress) =>
      host.writePng(photo, request, onProgress && proxy(onProgress)),
    removeFile: host.removeFile,
    release: host.release,
  });
}
