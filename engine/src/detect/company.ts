import { QUARTER_TURN, type Sighting } from './requests';

/** A face that needs no support from others. */
export const SURE = 0.7;
const SIZE_RATIO = 1.5;
/** In radians. Few people lean further, but many chance patterns do. */
const USUAL_TILT = 0.55;
const ODDS_FITTING = 1.45;
const ODDS_ODD = 0.7;
/** Milder, since in a photo with no sure face the doubtful one may be all there is. */
const ODDS_ALONE = 0.8;

/**
 * People in one photo have heads of about one size, and hold them up. A face that fits in with the
 * sure ones gains odds, and one that doesn't loses them. That decides only the doubtful cases.
 */
export function weighByCompany(faces: Sighting[], turn: number): Sighting[] {
  const sureSizes = faces.filter(({ score }) => score >= SURE).map(({ size }) => size);
  return faces.map(face => {
    const { score, size, angle } = face;
    if (score >= SURE) {
      return face;
    }
    const fitsIn =
      Math.cos(angle - turn * QUARTER_TURN) > Math.cos(USUAL_TILT) &&
      sureSizes.some(other => size < other * SIZE_RATIO && other < size * SIZE_RATIO);
    const factor = fitsIn ? ODDS_FITTING : sureSizes.length ? ODDS_ODD : ODDS_ALONE;
    const odds = (score / (1 - score)) * factor;
    // Company alone never makes a face sure.
    return { ...face, score: Math.min((score + SURE) / 2, odds / (1 + odds)) };
  });
}
