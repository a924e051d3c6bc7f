import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import { createNodeEngine } from '../../../engine/src/hosts/node';
import { readPng } from '../../support/lab';
import { scratchFolder } from '../../support/scratch';

const { floor } = Math;

/** Reads a PNG that the engine made, and releases it. */
export async function taken(pending) {
  const file = await pending;
  const png = readPng(readFileSync(file.uri));
  file.release();
  return png;
}

export const viewOf = (region, size = region) => ({
  region: { left: 0, top: 0, ...region },
  size: { width: size.width, height: size.height },
});

export const wholeView = ({ width, height }, size) => viewOf({ width, height }, size);

export const isSame = (a, b) => Buffer.compare(a.data, b.data) === 0;

/** An RGBA picture from `colourAt(x, y)`, which may leave alpha out. */
export function picture(width, height, colourAt) {
  const data = Buffer.alloc(width * height * 4, 255);
  for (let at = 0; at < width * height; at++) {
    data.set(colourAt(at % width, floor(at / width)), at * 4);
  }
  return { width, height, data };
}

/**
 * Gives the calling Jest file `withPhoto(source, work)`, which opens a path or a picture in the
 * real engine for as long as `work(photo)` runs.
 */
export function photoOpener() {
  const folder = scratchFolder();
  const starting = createNodeEngine({ folder });
  let count = 0;
  return async (source, work) => {
    const isPath = typeof source === 'string';
    const path = isPath ? source : join(folder, `${++count}.png`);
    if (!isPath) {
      writeFileSync(path, PNG.sync.write({ ...source }, { deflateLevel: 0, filterType: 0 }));
    }
    const photo = await (await starting).open(path);
    try {
      return await work(photo);
    } finally {
      photo.release();
      if (!isPath) {
        rmSync(path);
      }
    }
  };
}
