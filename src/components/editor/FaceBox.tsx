import type { Box, Size } from 'likeness-engine';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { text } from '../../config/text';
import { palette, TOUCH_TARGET } from '../../config/theme';
import AppText from '../AppText';
import Tappable from '../Tappable';

/** The outline stands off the face by this share of its size, clear of the sharpened area. */
const STAND_OFF = 1.25;

interface Props {
  index: number;
  box: Box;
  frame: Size;
  isSelected: boolean;
  /** Off where numbers would cover the neighbours' faces. */
  showsNumber: boolean;
  /** The least size of its touch target. */
  reach: number;
  onSelect(index: number): void;
}

const FaceBox: React.FC<Props> = props => {
  const { index, box, frame, isSelected, showsNumber, reach, onSelect } = props;
  const width = box.w * frame.width * STAND_OFF;
  const height = box.h * frame.height * STAND_OFF;
  const target = { width: Math.max(width, reach), height: Math.max(height, reach) };
  const centreY = (box.y + box.h / 2) * frame.height;
  const left = (box.x + box.w / 2) * frame.width - target.width / 2;
  const top = centreY - target.height / 2;
  const roomAbove = centreY - height / 2;
  const roomBelow = frame.height - centreY - height / 2;
  const side = roomBelow > TOUCH_TARGET ? 'below' : roomAbove > TOUCH_TARGET ? 'above' : 'inside';
  return (
    <Tappable
      label={text.editor.face(index)}
      style={[styles.target, target, { left, top }, isSelected && styles.front]}
      onPress={() => onSelect(index)}
    >
      <View style={[styles.outline, { width, height }, isSelected && styles.selected]}>
        {showsNumber && (
          <View
            style={[
              styles.place,
              styles[side],
              side === 'inside' && { top: Math.max(0, -roomAbove) },
            ]}
          >
            <View style={[styles.number, isSelected && styles.selectedNumber]}>
              <AppText variant="tag" tone={isSelected ? 'inkOnAccent' : 'ink'} selectable={false}>
                {index}
              </AppText>
            </View>
          </View>
        )}
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    minWidth: 0,
    minHeight: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  front: { zIndex: 1 },
  outline: {
    alignItems: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: palette.ink,
    boxShadow: `0 0 0 1px ${palette.shade}`,
    pointerEvents: 'none',
  },
  selected: { borderWidth: 2, borderColor: palette.accent },
  place: { position: 'absolute', width: 80, alignItems: 'center', paddingVertical: 3 },
  below: { top: '100%' },
  above: { bottom: '100%' },
  inside: { top: 0 },
  number: { paddingHorizontal: 5, borderRadius: 9, backgroundColor: palette.ground },
  selectedNumber: { backgroundColor: palette.accent },
});

export default React.memo(FaceBox);
