import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '../support/scratch';
import { makeVariant, VARIANTS } from '../support/variants';
import { faultsOf } from '../support/variants/faults';
import { cleanPixels } from '../support/variants/pictures';
import { REFUSED } from '../support/variants/refused';
import { sharpen } from './runCommand';

const folder = scratchFolder();
const variants = VARIANTS.filter(({ only }) => only !== 'browser');
const pathOf = ({ name }) => join(folder, name);
const pictures = new Map();
let plain, sharpened, refused;

beforeAll(async () => {
  const clean = await cleanPixels();
  for (const variant of variants) {
    const { file, pixels } = await makeVariant(variant, clean);
    writeFileSync(pathOf(variant), file);
    pictures.set(variant, pixels);
  }
  for (const bad of REFUSED) {
    writeFileSync(pathOf(bad), await bad.save(clean));
  }
  const at = strength =>
    sharpen('--strength', strength, '--out', join(folder, strength), ...variants.map(pathOf));
  [plain, sharpened] = ['0', '80'].map(strength => at(strength).reports());
  refused = sharpen('--out', join(folder, 'refused'), ...REFUSED.map(pathOf), pathOf(variants[0]));
}, 300_000);

test.each(variants)('$name gives the same faces and keeps every promise', variant => {
  const index = variants.indexOf(variant);
  const { error, faces, output, notices } = sharpened[index];
  expect(error).toBeUndefined();
  expect(notices).toEqual(variant.notices);
  expect(faces).toHaveLength(2);
  faces.forEach(({ box }, face) =>
    Object.entries(sharpened[0].faces[face].box).forEach(([side, share]) =>
      expect(Math.abs(box[side] - share)).toBeLessThan(0.04),
    ),
  );
  const saved = {
    plain: readFileSync(plain[index].output),
    sharpened: readFileSync(output),
    boxes: faces.map(({ box }) => box),
  };
  expect(faultsOf(variant, pictures.get(variant), saved)).toEqual([]);
});

test('grey and evenly yellowed prints count as monochrome, and colour does not', () => {
  const isMonochrome = name => sharpened.find(({ file }) => file.endsWith(name)).isMonochrome;
  expect(['grey.jpg', 'yellowed.png', 'clean.png'].map(isMonochrome)).toEqual([true, true, false]);
});

test.each(REFUSED)('$name is refused with its cause', bad => {
  expect(refused.reports()[REFUSED.indexOf(bad)]).toEqual({
    file: pathOf(bad),
    error: expect.stringMatching(bad.says),
  });
});

test('bad files write nothing, fail the run and let it go on', () => {
  expect(refused.status).toBe(1);
  expect(readdirSync(join(folder, 'refused'))).toEqual(['clean.png']);
});
