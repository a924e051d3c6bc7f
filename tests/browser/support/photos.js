import sharp from 'sharp';
import { groupPhoto } from '../../support/groups';
import { fixture } from '../../support/fixtures';

const upload = async (name, pipeline) => ({
  name,
  mimeType: 'image/png',
  buffer: await pipeline.png().toBuffer(),
});

export const threeFaces = async () => upload('three.png', await groupPhoto(3, 1));

export const hundredFaces = async () => upload('hundred.png', await groupPhoto(10, 10, 110));

export const greyScan = () =>
  upload('grey.png', sharp(fixture('andersson.jpg')).toColourspace('b-w'));

export const portrait = fixture('dahlgren.jpg');
