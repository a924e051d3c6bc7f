import { resolve } from 'node:path';
import { selectFaces, type Engine, type FaceStrength, type Photo } from '../../engine/src';
import type { Options } from './options';
import type { OutputFolder } from './outputFolder';
import type { ShowStep } from './progress';

export interface Job {
  engine: Engine;
  options: Options;
  folder?: OutputFolder;
  show: ShowStep;
}

export type Report = Awaited<ReturnType<typeof sharpenPhoto>>;

async function save(photo: Photo, faces: FaceStrength[], folder: OutputFolder, show: ShowStep) {
  await folder.prepare();
  const draft = await photo.render(faces, share => show('Saving', share));
  return folder.place(draft.uri, photo.uri).finally(draft.release);
}

export async function sharpenPhoto(file: string, { engine, options, folder, show }: Job) {
  const ms = { open: 0, detect: 0, save: 0 };
  async function timed<Result>(step: keyof typeof ms, work: () => Promise<Result>) {
    const start = performance.now();
    const result = await work();
    ms[step] = Math.round(performance.now() - start);
    return result;
  }

  show('Opening');
  const photo = await timed('open', () => engine.open(resolve(file)));
  try {
    const onProgress = (share: number) => show('Finding faces', share);
    const found = await timed('detect', () => engine.detector.detect(photo.uri, { onProgress }));
    const faces = selectFaces(found, photo).map(({ index, box, confidence }) => ({
      index,
      box,
      confidence,
      strength: options.faceStrengths.get(index) ?? options.strength,
    }));
    const output =
      folder && faces.length ? await timed('save', () => save(photo, faces, folder, show)) : null;
    const { width, height, isMonochrome } = photo;
    const notices = photo.notices.length ? photo.notices : undefined;
    return { file, output, width, height, isMonochrome, faces, ms, notices };
  } finally {
    photo.release();
  }
}
