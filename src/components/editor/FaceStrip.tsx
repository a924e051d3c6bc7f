import type { FaceStrength, Photo } from 'likeness-engine';
import React, { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { text } from '../../config/text';
import { space, typeScale } from '../../config/theme';
import { useSize } from '../../hooks/useSize';
import { useTextScale } from '../../hooks/useTextScale';
import type { Face } from '../../types/model';
import FaceThumbnail from './FaceThumbnail';

const ITEM_WIDTH = 68;
const INSET = space.margin - 5;

interface Props {
  photo: Photo;
  faces: Face[];
  originalFaces: FaceStrength[];
  selectedIndex: number;
  onSelect(index: number): void;
}

const FaceStrip: React.FC<Props> = ({ faces, selectedIndex, ...shared }) => {
  const list = useRef<FlatList<Face>>(null);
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
      renderItem={({ item }) => (
        <FaceThumbnail
          {...shared}
          face={item}
          width={width}
          isSelected={item.index === selectedIndex}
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
