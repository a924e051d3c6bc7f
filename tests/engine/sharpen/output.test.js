import fs from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { createEngine } from '../../../engine/src/createEngine';
import { nodeInput } from '../../../engine/src/hosts/nodeInput';
import { nodeOutput } from '../../../engine/src/hosts/nodeOutput';
import { loadWasmCore } from '../../../engine/src/hosts/wasmCore';
import { fixture } from '../../support/fixtures';
import { compare, SRGB } from '../../support/lab';
import { scratchFolder } from '../../support/scratch';
import { taken, viewOf, wholeView } from './harness';

const sources = scratchFolder();
const folder = scratchFolder();
const PHOTO = fixture('collins.png');
const FACES = [{ box: { x: 0.33, y: 0.1, w: 0.22, h: 0.26 }, strength: 80 }];

async function start(outputFolder = folder) {
  const wasm = fs.readFileSync(join(__dirname, '../../../engine/generated/engine.wasm'));
  const core = await loadWasmCore(wasm);
  const host = { ...core.calls, ...nodeInput(core), ...nodeOutput(core, outputFolder) };
  return { core, engine: createEngine(host) };
}

afterEach(() => jest.restoreAllMocks());

it("works in the profile's colours, writes it everywhere, and dates only the save", async () => {
  const path = join(sources, 'p3.jpg');
  await sharp(PHOTO)
    .withIccProfile('p3')
    .withExif({ IFD2: { DateTimeOriginal: '1974:06:01 12:00:00' } })
    .toFile(path);
  const { icc } = await sharp(path).metadata();
  const photo = await (await start()).engine.open(path);
  const saved = await taken(photo.render(FACES));
  const before = await taken(photo.preview([], wholeView(photo)));
  const inP3 = compare(before, saved);

  expect(inP3.recoloured).toBe(0);
  expect(compare(before, saved, undefined, SRGB).recoloured / inP3.changed).toBeGreaterThan(0.15);
  expect([saved.profile.equals(icc), before.profile.equals(icc)]).toEqual([true, true]);
  expect(saved.exif.includes('1974:06:01 12:00:00')).toBe(true);
  expect(before.exif).toBeUndefined();
});

it('reports progress that rises to 1', async () => {
  const shares = [];
  await taken((await (await start()).engine.open(PHOTO)).render(FACES, s => shares.push(s)));

  expect(shares.length).toBeGreaterThan(1);
  expect(shares).toEqual([...new Set(shares)].sort());
  expect(shares.at(-1)).toBe(1);
});

it.each(['writeFileSync', 'fsyncSync'])('leaves no file if the disk fills in %s', async call => {
  const photo = await (await start()).engine.open(PHOTO);
  const real = fs[call];
  jest.spyOn(fs, call).mockImplementation((file, bytes) => {
    if (!bytes || bytes.length > 1000) {
      throw Object.assign(new Error('no space'), { code: 'ENOSPC', syscall: 'write' });
    }
    return real(file, bytes);
  });

  await expect(photo.render(FACES)).rejects.toMatchObject({ code: 'disk-full' });
  expect(fs.readdirSync(folder)).toEqual([]);
});

it('says so when the folder cannot be written', async () => {
  const photo = await (await start(join(folder, 'gone'))).engine.open(PHOTO);
  await expect(photo.render(FACES)).rejects.toMatchObject({ code: 'write-failed' });
});

it('finishes a save whose photo is released meanwhile', async () => {
  const photo = await (await start()).engine.open(PHOTO);
  expect((await taken(photo.render(FACES, photo.release))).height).toBe(512);
  await expect(photo.render(FACES)).rejects.toMatchObject({ code: 'cancelled' });
});

it('leaks no memory or file over 50 photos, with a failed save in each', async () => {
  const { core, engine } = await start();
  const memory = [];
  const stop = () => {
    throw new Error('stopped');
  };
  for (let round = 0; round < 50; round++) {
    const photo = await engine.open(round % 2 ? PHOTO : fixture('hopper.jpg'));
    (await photo.preview(FACES, wholeView(photo))).release();
    (await photo.render(FACES)).release();
    await expect(photo.render(FACES, stop)).rejects.toThrow('stopped');
    photo.release();
    memory.push(core.memoryBytes());
  }

  expect(memory.at(-1)).toBe(memory[5]);
  expect(fs.readdirSync(folder)).toEqual([]);
});

it('bounds the memory that previews keep', async () => {
  const { core, engine } = await start();
  const photo = await engine.open(PHOTO);
  const idle = core.memoryBytes();
  // Kept in full, these would take over 200 MB.
  for (let width = 312; width < 512; width++) {
    (await photo.preview(FACES, viewOf({ width, height: 512 }))).release();
  }

  expect(core.memoryBytes() - idle).toBeLessThan(48e6);
});
