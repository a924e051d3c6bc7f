import { selectFaces } from '../../../engine/src';

const PHOTO = { width: 1000, height: 1000 };
const at = (x, y, size, confidence = 0.9) => ({
  box: { x: x / 1000, y: y / 1000, w: size / 1000, h: size / 1000 },
  confidence,
});
const kept = (...detections) => selectFaces(detections, PHOTO).map(face => face.confidence);

test('a confidence of 0.5 is enough', () => {
  expect(kept(at(0, 0, 50, 0.5), at(100, 0, 50, 0.499))).toEqual([0.5]);
});

test('a height of 24 px is enough', () => {
  expect(kept(at(0, 700, 24, 0.6), at(100, 0, 23))).toEqual([0.6]);
});

test('boxes that overlap by more than half become the surer one', () => {
  expect(kept(at(0, 0, 100, 0.6), at(33, 0, 100, 0.8))).toEqual([0.8]);
  expect(kept(at(0, 0, 100, 0.6), at(34, 0, 100, 0.8))).toEqual([0.6, 0.8]);
});

test('a box inside another never shows as a second face', () => {
  expect(kept(at(0, 0, 300, 0.8), at(100, 100, 40, 0.6))).toEqual([0.8]);
  expect(kept(at(0, 0, 300, 0.6), at(100, 100, 40, 0.8))).toEqual([0.8]);
});

test('boxes are cut to the photo, and dropped when outside it', () => {
  const faces = selectFaces([at(-50, 900, 200), at(1100, 0, 100)], PHOTO);
  expect(faces).toHaveLength(1);
  const { x, y, w, h } = faces[0].box;
  expect([x, y + h]).toEqual([0, 1]);
  expect(w).toBeCloseTo(0.15);
});

test('any number of faces is numbered from left to right', () => {
  const crowd = Array.from({ length: 900 }, (_, n) =>
    at(((n * 7) % 30) * 33, Math.floor(n / 30) * 33, 30),
  );
  const faces = selectFaces(crowd, PHOTO);
  expect(faces.map(({ index }) => index)).toEqual(crowd.map((_, n) => n + 1));
  const lefts = faces.map(({ box }) => box.x);
  expect(lefts).toEqual([...lefts].sort((a, b) => a - b));
});
