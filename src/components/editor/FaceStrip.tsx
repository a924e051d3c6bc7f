import type { FaceStrength } from 'likeness-engine';
import React, { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { text } from '../../config/text';
import { space, typeScale } from '../../config/theme';
import { useSize } from '../../hooks/useSize';
import { useTextScale } from '../../hooks/useTextScale';
import type { Editing } from './editing';
import FaceThumbnail from './FaceThumbnail';

const ITEM_WIDTH = 68;
const INSET = space.margin - 5;

interface Props {
  editing: Editing;
  selectedIndex: number;
  onSelect(index: number): void;
}

const FaceStrip: React.FC<Props> = ({ editing, selectedIndex, onSelect }) => {
  const faces = editing.originalFaces;
  const list = useRef<FlatList<FaceStrength>>(null);
  const width = Math.round(ITEM_WIDTH * Math.max(1, useTextScale(typeScale.tag.systemLimit)));

  const [size, handleLayout] = useSize();
  const centredOffset = size && Math.max(0, INSET + (selectedIndex - 0.5) * width - size.width / 2);

  useEffect(() => list.current?.scrollToOffset({ offset: centredOffset ?? 0 }), [centredOffset]);

  return (
    <FlatList
      ref={list}
      horizontal
      onLayout={handleLayout}
      role="radiogroup"
      aria-label={text.editor.faces(faces.length)}
      data={faces}
      extraData={`${selectedIndex} ${width}`}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      getItemLayout={(_, index) => ({ index, length: width, offset: INSET + index * width })}
      renderItem={({ index: position }) => (
        <FaceThumbnail
          editing={editing}
          onSelect={onSelect}
          index={position + 1}
          width={width}
          isSelected={position + 1 === selectedIndex}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.margin },
  content: { paddingHorizontal: INSET },
});

export default FaceStrip;
