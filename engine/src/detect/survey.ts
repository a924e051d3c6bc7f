import type { OnProgress, Size } from '../types';
import { SURE, weighByCompany } from './company';
import { FACE_HEIGHT } from './faceBox';
import { LEVELLED, TINTED, type Looker } from './looking';
import type { Sighting, Window } from './requests';
import { MIN_CONFIDENCE, MIN_FACE_HEIGHT } from './selectFaces';
import { tilesOver } from './tiles';
import { isSameSpot, vote } from './votes';

/** The model often undersizes the smallest faces, so none is looked at as smaller than this. */
const SMALLEST_SIZE = MIN_FACE_HEIGHT / FACE_HEIGHT;
/** The level that shows the smallest wanted face at 20 pixels. */
const FINEST_STEP = SMALLEST_SIZE / 20;
/** Small photos, and the places around small faces, are enlarged as far as this. */
const CLOSEST_STEP = 0.7 * FINEST_STEP;
/** Every photo is searched whole down to a level of this many pixels. */
const OVERVIEW_PIXELS = 480_000;
const LARGE_TILE = 512;
const SMALL_TILE = 352;
/** A weaker sighting is not worth a vote. */
const CANDIDATE_SCORE = 0.18;
const DOUBTFUL_SCORE = 0.42;
/** A face under this many pixels of a level may have neighbours that the level can't see. */
const SMALL_FACE = 30;
/** How far from such a face to look for them, in its own sizes. */
const REACH_BESIDE = 8;
const REACH_BELOW = 4;

/** The search for faces of one turn, from coarse levels to fine. */
export function createSurvey(look: Looker, photo: Size, turn: number) {
  const judged: Sighting[] = [];
  const proposed: Sighting[] = [];
  const whole = [{ left: 0, top: 0, right: photo.width, bottom: photo.height }];
  const fitting = Math.sqrt((photo.width * photo.height) / OVERVIEW_PIXELS);
  let step = Math.max(fitting, CLOSEST_STEP);

  /** Levels take the two tones in turn. Most faces show at two levels, and so get both. */
  async function search(levels: Window[][], onProgress: OnProgress) {
    const looks = levels.flatMap((windows, level) =>
      windows.map(window => ({
        window,
        tone: level % 2 ? LEVELLED : TINTED,
        floor: CANDIDATE_SCORE,
      })),
    );
    const seen = (await look(looks, share => onProgress(0.7 * share))).flat();
    const candidates: Sighting[] = [];
    for (const sighting of seen.sort((a, b) => b.score - a.score)) {
      const isNear = (other: Sighting) => isSameSpot(other, sighting);
      const isKnown = (other: Sighting) => isNear(other) && other.score >= MIN_CONFIDENCE;
      const isBeaten = (other: Sighting) => isNear(other) && other.score >= sighting.score - 0.1;
      const isTallEnough = sighting.size >= 0.75 * SMALLEST_SIZE;
      if (
        isTallEnough &&
        !candidates.some(isNear) &&
        !judged.some(isKnown) &&
        !proposed.some(isBeaten)
      ) {
        candidates.push({ ...sighting, size: Math.max(sighting.size, SMALLEST_SIZE) });
      }
    }
    proposed.push(...candidates);
    judged.push(...(await vote(look, candidates, share => onProgress(0.7 + 0.3 * share))));
  }

  const faces = () => weighByCompany(judged, turn).filter(({ score }) => score >= MIN_CONFIDENCE);
  const isSmall = ({ size }: Sighting) => size < SMALL_FACE * step;
  const hasSureFace = () => judged.some(({ score }) => score >= SURE);

  const [across, down] = turn % 2 ? [REACH_BELOW, REACH_BESIDE] : [REACH_BESIDE, REACH_BELOW];
  const neighbourhoods = () =>
    weighByCompany(judged, turn)
      .filter(face => face.score >= DOUBTFUL_SCORE && isSmall(face))
      .map(({ x, y, size }) => ({
        left: Math.max(0, x - across * size),
        top: Math.max(0, y - down * size),
        right: Math.min(photo.width, x + across * size),
        bottom: Math.min(photo.height, y + down * size),
      }));

  return {
    turn,
    faces,

    /** Searches the whole photo at every level from the overview's up to one face filling it. */
    async overview(onProgress: OnProgress) {
      const levels = [];
      const coarsest = Math.max(step, Math.min(photo.width, photo.height) / 24);
      for (let level = step; level <= coarsest; level *= level < 2 * step ? 2 : Math.SQRT2) {
        levels.push(tilesOver(whole, level, turn, LARGE_TILE));
      }
      await search(levels, onProgress);
    },

    /** Goes finer around small faces, or everywhere while there is no sure face. */
    async refine(onProgress: OnProgress) {
      const finest = hasSureFace() ? CLOSEST_STEP : FINEST_STEP;
      const levels = Math.ceil(Math.log2(step / finest) - 0.1);
      for (let level = 0; level < levels; level++) {
        const finer = Math.max(step / 2, finest);
        // Where a group's faces are small in the overview, a whole row may be too small to show.
        const isCrowd = level === 0 && finer >= FINEST_STEP && faces().some(isSmall);
        const windows =
          hasSureFace() && !isCrowd
            ? tilesOver(neighbourhoods(), finer, turn, SMALL_TILE)
            : tilesOver(whole, finer, turn, LARGE_TILE);
        // Each level has four times the pixels of the last.
        await search([windows], share =>
          onProgress((4 ** level * (1 + 3 * share) - 1) / (4 ** levels - 1)),
        );
        step = finer;
      }
    },
  };
}

export type Survey = ReturnType<typeof createSurvey>;
