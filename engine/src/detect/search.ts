import type { EngineHost } from '../host';
import type { LoadedPhoto } from '../open/loadPhoto';
import type { Detection, SearchOptions } from '../types';

export async function searchPhoto(
  _host: EngineHost,
  _photo: LoadedPhoto,
  _options: SearchOptions,
): Promise<Detection[]> {
  throw new Error('The search is not built yet');
}
