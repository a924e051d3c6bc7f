import { joinBytes, u16, u32, type Part } from '../bytes';
import { SRGB_CURVE } from './colourSpace';

const D50 = [0.9642, 1, 0.8249];

/** Red, green and blue in XYZ adapted to D50, by their ITU-T H.273 code. */
const WIDE_PRIMARIES: Record<number, { name: string; primaries: number[][] }> = {
  9: {
    name: 'BT.2020 primaries',
    primaries: [
      [0.67348, 0.27904, -0.00193],
      [0.16567, 0.67534, 0.02998],
      [0.12505, 0.04561, 0.79684],
    ],
  },
  12: {
    name: 'Display P3',
    primaries: [
      [0.51512, 0.2412, -0.00105],
      [0.29198, 0.69224, 0.04188],
      [0.1571, 0.06657, 0.78407],
    ],
  },
};

const zeros = (count: number) => new Uint8Array(count);
const fixed = (values: number[]) => values.flatMap(value => u32(Math.round(value * 65536)));
const tag = (type: string, ...body: Part[]) => joinBytes([type, u32(0), ...body]);
const xyzTag = (xyz: number[]) => tag('XYZ ', fixed(xyz));
const curveTag = (curve: number[]) =>
  tag('curv', u32(curve.length), ...curve.map(light => u16(Math.round(light * 65535))));

/** An ICC version 2 display profile, which every reader knows. */
function writeProfile(model: 'GRAY' | 'RGB ', name: string, own: Record<string, Uint8Array>) {
  const tags = Object.entries({
    desc: tag('desc', u32(name.length + 1), `${name}\0`, zeros(78)),
    cprt: tag('text', 'No copyright\0'),
    wtpt: xyzTag(D50),
    ...own,
  });
  const bodies = tags.map(([, body]) => joinBytes([body, zeros(-body.length & 3)]));
  let end = 128 + 4 + 12 * tags.length;
  const table = tags.flatMap(([signature, body], index) => {
    const at = end;
    end += bodies[index].length;
    return [signature, u32(at), u32(body.length)];
  });
  const created = [2000, 1, 1, 0, 0, 0].flatMap(u16);
  const identity = [u32(end), zeros(4), u32(0x02100000), 'mntr', model, 'XYZ ', created, 'acsp'];
  const header = [...identity, zeros(28), fixed(D50), zeros(48)];
  return joinBytes([...header, u32(tags.length), ...table, ...bodies]);
}

export const greyProfile = (curve: number[]) =>
  writeProfile('GRAY', 'Grey with the tones of the original', { kTRC: curveTag(curve) });

/** For a HEIC or AVIF that names wide primaries by number. Others need no profile: they are sRGB. */
export function profileForCodes(primariesCode: number) {
  const { name, primaries } = WIDE_PRIMARIES[primariesCode] ?? {};
  if (!name) {
    return undefined;
  }
  const [rXYZ, gXYZ, bXYZ] = primaries.map(xyzTag);
  const curve = curveTag(SRGB_CURVE);
  return writeProfile('RGB ', name, { rXYZ, gXYZ, bXYZ, rTRC: curve, gTRC: curve, bTRC: curve });
}
