import { readFile } from 'node:fs/promises';
import { totalmem } from 'node:os';

/** What `ulimit -d` leaves. Node crashes at that limit rather than report it. */
async function leftUnderDataLimit() {
  const numberIn = async (file: string, pattern: RegExp) =>
    Number(pattern.exec(await readFile(`/proc/self/${file}`, 'utf8').catch(() => ''))?.[1]);
  const limit = await numberIn('limits', /^Max data size +(\d+)/m);
  return limit ? limit - 1024 * (await numberIn('status', /^VmData:\s+(\d+)/m)) : Infinity;
}

/** Other systems count their file cache as used, and swap rather than end a process. */
export const freeMemory = async () =>
  process.platform === 'linux'
    ? Math.min(process.availableMemory(), await leftUnderDataLimit())
    : totalmem() / 2;
