import sharp from 'sharp';
import { faceFinder, picture } from './pictures';

const { facesIn } = faceFinder();

describe.each(['cartoon-man.png', 'cartoon-manga.png', 'cartoon-woman.png'])('%s', name => {
  test('has no face', async () => {
    expect(await facesIn(picture(name))).toEqual([]);
  });

  test('has none as an enlarged JPEG either', async () => {
    const jpeg = picture(name).flatten({ background: 'white' }).resize(600).jpeg({ quality: 70 });
    expect(await facesIn(sharp(await jpeg.toBuffer()))).toEqual([]);
  });
});

describe.each(['hopper.jpg', 'collins.png', 'andersson.jpg'])('%s still opens', name => {
  const photo = () => picture(name).resize(360, 360, { position: 'top' });
  const oval = '<svg width="360" height="360"><ellipse cx="165" cy="140" rx="110" ry="140"/></svg>';

  test.each([
    ['blurry', () => photo().blur(3)],
    ['blown out', () => photo().linear(1.9, 0)],
    ['heavily compressed', async () => sharp(await photo().jpeg({ quality: 6 }).toBuffer())],
    ['hand-tinted', () => photo().tint('#e09880')],
    ['cut out', () => photo().composite([{ input: Buffer.from(oval), blend: 'dest-in' }])],
  ])('when %s', async (_, make) => {
    expect(await facesIn(await make())).toHaveLength(1);
  });
});

test('a cartoon beside a person does not refuse the photo', async () => {
  const input = await picture('cartoon-man.png').resize(150).toBuffer();
  const faces = await facesIn(picture('collins.png').composite([{ input, left: 350, top: 300 }]));
  expect(faces.filter(({ box }) => box.y < 0.3)).toHaveLength(1);
});
