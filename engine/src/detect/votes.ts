import type { OnProgress } from '../types';
import { LEVELLED, PLAIN, TINTED, type Looker } from './looking';
import { QUARTER_TURN, type Look, type Sighting } from './requests';

/** The ways to look again at a candidate. `size` is the face's, in the window's pixels. */
const VIEWS = [
  { tone: TINTED, side: 96, size: 24, isMirrored: true },
  { tone: LEVELLED, side: 96, size: 32, isMirrored: false },
  { tone: TINTED, side: 128, size: 19, isMirrored: false },
  { tone: PLAIN, side: 96, size: 38, isMirrored: true },
  { tone: TINTED, side: 128, size: 30, isMirrored: false },
  { tone: LEVELLED, side: 128, size: 22, isMirrored: true },
  { tone: TINTED, side: 128, size: 42, isMirrored: true },
];
const FAINTEST = 0.1;
/** In radians. Straightening less than this only blurs a small face. */
const SLIGHT_TILT = 0.3;

export function isSameSpot(a: Sighting, b: Sighting) {
  const [smaller, larger] = a.size < b.size ? [a.size, b.size] : [b.size, a.size];
  const reach = 0.2 * (a.size + b.size);
  const [across, down] = [a.x - b.x, a.y - b.y];
  return larger < 1.7 * smaller && across * across + down * down < reach * reach;
}

function lookAt(face: Sighting, { tone, side, size, isMirrored }: (typeof VIEWS)[0]): Look {
  const step = face.size / size;
  const upright = Math.round(face.angle / QUARTER_TURN) * QUARTER_TURN;
  const angle = Math.abs(face.angle - upright) < SLIGHT_TILT ? upright : face.angle;
  // The model leans on the shoulders, so the face sits above the middle.
  const drop = (side / 8) * step;
  const centre = { x: face.x - drop * Math.sin(angle), y: face.y + drop * Math.cos(angle) };
  return {
    window: { width: side, height: side, centre, step, angle, isMirrored },
    tone,
    floor: FAINTEST,
  };
}

/** Surer sightings count for much more. */
function consensus(sightings: Sighting[]): Sighting {
  const total = sightings.reduce((sum, { score }) => sum + score ** 3, 0);
  const mean = (key: 'x' | 'y' | 'size' | 'angle') =>
    sightings.reduce((sum, sighting) => sum + sighting[key] * sighting.score ** 3, 0) / total;
  return { x: mean('x'), y: mean('y'), size: mean('size'), angle: mean('angle'), score: 0 };
}

/** The mean of the first sighting and the two best views, so that no single look decides. */
function confidence(first: number, scores: number[]) {
  const [best, second] = [...scores].sort((a, b) => b - a);
  return (first + best + second) / 3;
}

/** Most candidates are plainly a face, or plainly not, after two or three views. */
function isSettled(first: number, scores: number[]) {
  if (scores.length < 2) {
    return false;
  }
  const soFar = confidence(first, scores);
  return soFar > 0.66 || soFar < (scores.length < 4 ? 0.16 : 0.3);
}

/** Looks at each candidate again, centred, straightened and at the sizes that the model sees best. */
export async function vote(look: Looker, candidates: Sighting[], onProgress?: OnProgress) {
  const ballots = candidates.map(face => ({ face, sightings: [face], scores: [] as number[] }));
  for (const [round, view] of VIEWS.entries()) {
    const open = ballots.filter(({ sightings, scores }) => !isSettled(sightings[0].score, scores));
    const seen = await look(
      open.map(({ face }) => lookAt(face, view)),
      share => onProgress?.((round + share) / VIEWS.length),
    );
    open.forEach((ballot, index) => {
      const matches = seen[index].filter(sighting => isSameSpot(sighting, ballot.face));
      ballot.scores.push(Math.max(0, ...matches.map(({ score }) => score)));
      ballot.sightings.push(...matches);
      ballot.face = consensus(ballot.sightings);
    });
  }
  return ballots.map(({ face, scores, sightings }) => ({
    ...face,
    score: confidence(sightings[0].score, scores),
  }));
}
