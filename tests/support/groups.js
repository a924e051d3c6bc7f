import sharp from 'sharp';
import { fixture } from './fixtures';

const PORTRAITS = [
  ['dahlgren.jpg', { left: 200, top: 30, width: 320, height: 380 }],
  ['collins.png', { left: 110, top: 10, width: 230, height: 273 }],
  ['andersson.jpg', { left: 115, top: 20, width: 300, height: 356 }],
  ['hopper.jpg', { left: 70, top: 10, width: 380, height: 451 }],
];

/** Real portraits side by side, as a sharp pipeline. */
export async function groupPhoto(columns, rows, cellWidth = 270) {
  const cell = { width: cellWidth, height: Math.round(cellWidth * 1.19) };
  const portraits = await Promise.all(
    PORTRAITS.map(([name, head]) =>
      sharp(fixture(name)).extract(head).resize(cell).png().toBuffer(),
    ),
  );
  const cells = Array.from({ length: columns * rows }, (_, position) => ({
    input: portraits[position % portraits.length],
    left: (position % columns) * cell.width,
    top: Math.floor(position / columns) * cell.height,
  }));
  const size = { width: columns * cell.width, height: rows * cell.height };
  const sheet = sharp({ create: { ...size, channels: 3, background: 'grey' } }).composite(cells);
  return sharp(await sheet.png({ compressionLevel: 0 }).toBuffer()).removeAlpha();
}
