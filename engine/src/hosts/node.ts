import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createEngine } from '../createEngine';
import type { EngineHost } from '../host';
import { nodeInput } from './nodeInput';
import { nodeOutput } from './nodeOutput';
import { loadWasmCore } from './wasmCore';

export interface NodeOptions {
  /** Where temporary PNGs are written. */
  folder?: string;
  wasmFile?: string;
}

/** In Node, a photo's URI is its path. */
export async function createNodeHost({
  folder = tmpdir(),
  wasmFile = join(__dirname, '../../generated/engine.wasm'),
}: NodeOptions = {}): Promise<EngineHost> {
  const core = await loadWasmCore(await readFile(wasmFile));
  return { ...core.calls, ...nodeInput(core), ...nodeOutput(core, folder) };
}

export const createNodeEngine = async (options?: NodeOptions) =>
  createEngine(await createNodeHost(options));
