import type { HostOutput } from '../host';
import type { WasmCore } from './wasmCore';

export function browserOutput(_core: WasmCore): HostOutput {
  const unbuilt = () => Promise.reject(new Error('PNG output is not built yet'));
  return { writePng: unbuilt, removeFile: unbuilt };
}
