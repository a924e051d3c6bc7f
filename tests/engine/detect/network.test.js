import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import sharp from 'sharp';
import { PLAIN } from '../../../engine/src/detect/looking';
import { packLooks, readSightings } from '../../../engine/src/detect/requests';
import { createNodeHost } from '../../../engine/src/hosts/node';
import { loadPhoto } from '../../../engine/src/open/loadPhoto';
import { faceFinder, picture } from './pictures';

const [TILE, CELLS] = [192, 48];
const { newFile } = faceFinder();

function runLiteRt(input) {
  const script = join(__dirname, 'runLiteRt.js');
  return JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', script], { input, maxBuffer: 1e7 }),
  );
}

function liteRtPeaks({ logits, boxes }) {
  return logits.flatMap((logit, cell) => {
    const [x, y] = [cell % CELLS, Math.floor(cell / CELLS)];
    const isNeighbour = other =>
      Math.abs((other % CELLS) - x) <= 1 && Math.abs(Math.floor(other / CELLS) - y) <= 1;
    if (logits.some((value, other) => value > logit && isNeighbour(other))) {
      return [];
    }
    const anchors = [x, y, -0.5, -0.5, x, y, x, y].map(index => 4 * (index + 0.5));
    return [logit, ...anchors.map((anchor, row) => anchor + boxes[16 * cell + row])];
  });
}

async function scan(image, changes = {}) {
  const file = newFile('png');
  await image.toFile(file);
  const host = await createNodeHost();
  const { handle, width, height } = await loadPhoto(host, file);
  const centre = { x: width / 2, y: height / 2 };
  const window = { width: TILE, height: TILE, centre, step: 1, angle: 0, ...changes };
  const looks = [{ window, tone: PLAIN, floor: 0 }];
  const answer = await host.scan(handle, packLooks(looks));
  const [best] = readSightings(looks, answer)[0].sort((a, b) => b.score - a.score);
  return { peaks: new Float64Array(answer).subarray(1), best };
}

const tileOf = name => picture(name).resize(TILE, TILE).removeAlpha().toColourspace('srgb');

test.each(['collins.png', 'expedition-1897.jpg', 'coffee.png'])(
  'the forward pass matches LiteRT at every peak of %s',
  async name => {
    const rgb = await tileOf(name).raw().toBuffer();
    const expected = liteRtPeaks(runLiteRt(rgb));
    const { peaks } = await scan(sharp(rgb, { raw: { width: TILE, height: TILE, channels: 3 } }));
    expect(expected.length).toBeGreaterThan(100);
    expect(peaks).toHaveLength(expected.length);
    const errors = expected.map((value, at) => Math.abs(value - peaks[at]) / (1 + Math.abs(value)));
    expect(Math.max(...errors)).toBeLessThan(1e-3);
  },
);

test.each([
  ['turned', image => image.rotate(90), { angle: Math.PI / 2 }],
  ['mirrored', image => image.flop(), { isMirrored: true }],
  ['enlarged', image => image.resize(3 * TILE, 3 * TILE, { kernel: 'nearest' }), { step: 3 }],
  ['given alpha', image => image.ensureAlpha(), {}],
])('a window sees the same in a photo %s to match it', async (_, change, window) => {
  const tile = await tileOf('collins.png').png().toBuffer();
  const [plain, changed] = [await scan(sharp(tile)), await scan(change(sharp(tile)), window)];
  expect(changed.best.score).toBeCloseTo(plain.best.score, 4);
  expect(changed.best.size / (window.step ?? 1)).toBeCloseTo(plain.best.size, 2);
});

test('transparent pixels lie over white', async () => {
  const cartoon = await picture('cartoon-man.png').resize(TILE, TILE).toBuffer();
  const flattened = await scan(sharp(cartoon).flatten({ background: 'white' }));
  expect((await scan(sharp(cartoon))).best.score).toBeCloseTo(flattened.best.score, 2);
});
