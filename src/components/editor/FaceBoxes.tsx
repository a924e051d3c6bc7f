import type { Box, Size } from 'likeness-engine';
import React, { useMemo } from 'react';
import { TOUCH_TARGET } from '../../config/theme';
import { useTextScale } from '../../hooks/useTextScale';
import FaceBox from './FaceBox';

const NUMBER_WIDTH = 24;

interface Props {
  /** In the order of the faces' numbers. */
  boxes: Box[];
  frame: Size;
  selectedIndex: number;
  onSelect(index: number): void;
}

/** For each face, how far its nearest neighbour's centre is along either axis. */
function roomAround(boxes: Box[], frame: Size) {
  const centres = boxes.map(({ x, y, w, h }) => [
    (x + w / 2) * frame.width,
    (y + h / 2) * frame.height,
  ]);
  const distance = (a: number[], b: number[]) =>
    a === b ? Infinity : Math.max(Math.abs(a[0] - b[0]), Math.abs(a[1] - b[1]));
  return centres.map(centre => Math.min(...centres.map(other => distance(centre, other))));
}

/** In a crowd, targets shrink so as not to cover a neighbour's. The strip has full-size ones. */
const FaceBoxes: React.FC<Props> = ({ boxes, frame, selectedIndex, onSelect }) => {
  const rooms = useMemo(() => roomAround(boxes, frame), [boxes, frame]);
  const numberWidth = NUMBER_WIDTH * Math.min(useTextScale(), 1.3);
  return boxes.map((box, position) => (
    <FaceBox
      key={position}
      index={position + 1}
      box={box}
      frame={frame}
      reach={Math.min(TOUCH_TARGET, rooms[position])}
      isSelected={position + 1 === selectedIndex}
      showsNumber={
        position + 1 === selectedIndex || boxes.length < 10 || rooms[position] >= numberWidth
      }
      onSelect={onSelect}
    />
  ));
};

export default React.memo(FaceBoxes);
