import type { Box, Size } from 'likeness-engine';
import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { text } from '../../config/text';
import { palette, radius, typeScale } from '../../config/theme';
import { useTextScale } from '../../hooks/useTextScale';
import { layOutBoxes } from '../../utils/boxLayout';
import AppText from '../AppText';
import Tappable from '../Tappable';

const NUMBER_HEIGHT = 18;

interface Props {
  /** In the order of the faces' numbers. */
  boxes: Box[];
  frame: Size;
  selectedIndex: number;
  onSelect(index: number): void;
}

const FaceBoxes: React.FC<Props> = ({ boxes, frame, selectedIndex, onSelect }) => {
  const numberHeight = NUMBER_HEIGHT * useTextScale(typeScale.tag.systemLimit);
  const layouts = useMemo(
    () => layOutBoxes(boxes, frame, numberHeight),
    [boxes, frame, numberHeight],
  );
  return layouts.map(({ outline, target, number, isCrowded }, position) => {
    const index = position + 1;
    const isSelected = index === selectedIndex;
    return (
      <React.Fragment key={index}>
        <View style={[styles.outline, outline, isSelected && styles.selected]} />
        <Tappable
          label={text.editor.face(index)}
          style={[styles.target, target]}
          onPress={() => onSelect(index)}
        />
        {(isSelected || !isCrowded) && (
          <View
            aria-hidden
            testID="face-number"
            style={[styles.number, number, isSelected && styles.selectedNumber]}
          >
            <AppText variant="tag" tone={isSelected ? 'inkOnAccent' : 'ink'}>
              {index}
            </AppText>
          </View>
        )}
      </React.Fragment>
    );
  });
};

const styles = StyleSheet.create({
  target: { position: 'absolute', minWidth: 0, minHeight: 0 },
  outline: {
    position: 'absolute',
    borderRadius: 5,
    borderWidth: 1,
    borderColor: palette.ink,
    boxShadow: `0 0 0 1px ${palette.shade}`,
    pointerEvents: 'none',
  },
  selected: { borderWidth: 2, borderColor: palette.accent },
  number: {
    position: 'absolute',
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.ground,
    pointerEvents: 'none',
  },
  selectedNumber: { zIndex: 2, backgroundColor: palette.accent },
});

export default React.memo(FaceBoxes);
