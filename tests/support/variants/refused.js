import { jpeg, png } from './pictures';
import { be32, blackPng, box, bytes, heic, tiff16 } from './writers';

const firstHalf = file => file.subarray(0, file.length >> 1);

/** Files that no host opens, with what the message must say. */
export const REFUSED = [
  { name: 'empty.jpg', says: /This file is empty/, save: () => Buffer.alloc(0) },
  {
    name: 'letter.jpg',
    says: /This file type can't be opened/,
    save: () => bytes('Dear Grandma,\n'),
  },
  { name: 'clip.jpg', says: /It is a video/, save: () => box('ftyp', 'qt  ', be32(0), 'qt  ') },
  { name: 'scan.pdf', says: /It is a PDF/, save: () => bytes('%PDF-1.4\n') },
  { name: 'camera.dng', says: /camera RAW/, save: pixels => tiff16(pixels, { 50706: 1 }) },
  { name: 'iphone.heic', says: /HEIC format.*JPEG or PNG/, save: () => heic({}) },
  { name: 'cut-off.jpg', says: /cut off/, save: async pixels => firstHalf(await jpeg(pixels)) },
  { name: 'cut-off.png', says: /cut off/, save: async pixels => firstHalf(await png(pixels)) },
  { name: 'too-few-rows.png', says: /damaged/, save: () => blackPng(300, 300, 100) },
  {
    name: 'huge.png',
    says: /1600 megapixels, and the limit is 250/,
    save: () => blackPng(40000, 40000, 1),
  },
];
