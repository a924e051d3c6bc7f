import { createHash, randomUUID } from 'node:crypto';
import { link, mkdir, open, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type Feedback, feedbackSchema } from '../src/types/feedback';

export const DEFAULT_FOLDER = process.env.FEEDBACK_DIR ?? 'feedback-data';

async function syncFolder(folder: string) {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Resolves once the message is on disk. The first message with an id is the one that is kept. */
export async function storeMessage(folder: string, message: Feedback) {
  // A hash is safe as a name, also where the file system ignores case.
  const name = createHash('sha256').update(message.id).digest('hex');
  const partial = join(folder, `${randomUUID()}.partial`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  try {
    await writeFile(partial, JSON.stringify(message), { flush: true, mode: 0o600 });
    await link(partial, join(folder, `${name}.json`)).catch(error => {
      if (error.code !== 'EEXIST') {
        throw error;
      }
    });
    await syncFolder(folder);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Oldest first, with the names of the files that could not be read. */
export async function readMessages(folder: string) {
  const messages: Feedback[] = [];
  const damaged: string[] = [];
  for (const name of (await readdir(folder)).filter(entry => entry.endsWith('.json'))) {
    try {
      messages.push(feedbackSchema.parse(JSON.parse(await readFile(join(folder, name), 'utf8'))));
    } catch {
      damaged.push(name);
    }
  }
  messages.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  return { messages, damaged };
}
