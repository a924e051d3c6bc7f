import { expose, proxy } from 'comlink';
import wasmUrl from '../../generated/engine.wasm?url';
import type { EngineHost } from '../host';
import { browserInput } from './browserInput';
import { browserOutput } from './browserOutput';
import { loadWasmCore } from './wasmCore';

async function startHost() {
  const core = await loadWasmCore(await (await fetch(wasmUrl)).arrayBuffer());
  return proxy<EngineHost>({ ...core.calls, ...browserInput(core), ...browserOutput(core) });
}

export type StartHost = typeof startHost;

expose(startHost);
