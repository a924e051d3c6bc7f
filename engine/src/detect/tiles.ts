import type { Size } from '../types';
import { QUARTER_TURN, type Window } from './requests';

/** Holds a whole face of the size that a level is there to find. */
const TILE_OVERLAP = 32;

function spans(length: number, longest: number) {
  const count = Math.max(1, Math.ceil((length - TILE_OVERLAP) / (longest - TILE_OVERLAP)));
  const size = Math.ceil((length + (count - 1) * TILE_OVERLAP) / count / 32) * 32;
  return Array.from({ length: count }, (_, index) => ({
    size,
    centre: count === 1 ? length / 2 : size / 2 + (index * (length - size)) / (count - 1),
  }));
}

/** Overlapping windows that cover the photo, for faces turned by `turn` quarters clockwise. */
export function tilesOver(photo: Size, step: number, turn: number, longest: number): Window[] {
  return spans(photo.height / step, longest).flatMap(row =>
    spans(photo.width / step, longest).map(column => ({
      width: turn % 2 ? row.size : column.size,
      height: turn % 2 ? column.size : row.size,
      centre: { x: column.centre * step, y: row.centre * step },
      step,
      angle: turn * QUARTER_TURN,
    })),
  );
}
