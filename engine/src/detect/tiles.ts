import { QUARTER_TURN, type Window } from './requests';

/** In photo pixels. */
export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Holds a whole face of the size that a level is there to find. */
const TILE_OVERLAP = 32;

function spans(from: number, to: number, step: number, longest: number) {
  const length = (to - from) / step;
  const count = Math.max(1, Math.ceil((length - TILE_OVERLAP) / (longest - TILE_OVERLAP)));
  const size = Math.max(1, Math.ceil((length + (count - 1) * TILE_OVERLAP) / count / 32)) * 32;
  const spacing = (length - size) / Math.max(1, count - 1);
  return Array.from({ length: count }, (_, index) => {
    const centre = (from + to) / 2 + (index - (count - 1) / 2) * spacing * step;
    return { size, centre, from: centre - (size * step) / 2, to: centre + (size * step) / 2 };
  });
}

/** Overlapping windows that cover the areas, for faces turned by `turn` quarters clockwise. */
export function tilesOver(areas: Area[], step: number, turn: number, longest: number): Window[] {
  const spansOver = (within: Area[], start: keyof Area, end: keyof Area) => {
    if (within.length === 0) {
      return [];
    }
    const from = Math.min(...within.map(area => area[start]));
    const to = Math.max(...within.map(area => area[end]));
    return spans(from, to, step, longest)
      .map(span => ({
        ...span,
        touched: within.filter(area => area[start] < span.to && area[end] > span.from),
      }))
      .filter(({ touched }) => touched.length > 0);
  };
  return spansOver(areas, 'top', 'bottom').flatMap(row =>
    spansOver(row.touched, 'left', 'right').map(column => ({
      width: turn % 2 ? row.size : column.size,
      height: turn % 2 ? column.size : row.size,
      centre: { x: column.centre, y: row.centre },
      step,
      angle: turn * QUARTER_TURN,
    })),
  );
}
