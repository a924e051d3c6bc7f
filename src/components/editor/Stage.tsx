import type { Size } from 'likeness-engine';
import React, { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { text } from '../../config/text';
import { palette, radius, space } from '../../config/theme';
import { useSize } from '../../hooks/useSize';
import { closeUpView, wholeView } from '../../utils/views';
import AppText from '../AppText';
import type { Editing } from './editing';
import FaceBoxes from './FaceBoxes';
import Scene from './Scene';
import SplitLine from './SplitLine';

interface Props {
  editing: Editing;
  selectedIndex: number;
  isCloseUp: boolean;
  showing: 'sharpened' | 'original' | 'split';
  onSelect(index: number): void;
}

/** The picture. It keeps showing one view until the next has been drawn. */
const Stage: React.FC<Props> = ({ editing, selectedIndex, isCloseUp, showing, onSelect }) => {
  const { photo, originalFaces } = editing;
  const { box: selectedBox } = originalFaces[selectedIndex - 1];
  const [stage, handleLayout] = useSize();
  const [split, setSplit] = useState(50);
  const boxes = useMemo(() => originalFaces.map(({ box }) => box), [originalFaces]);
  const wanted = useMemo(() => {
    const view = stage && isCloseUp ? closeUpView(selectedBox, photo, stage) : wholeView(photo);
    return { key: JSON.stringify([view, isCloseUp]), view, isCloseUp };
  }, [photo, selectedBox, isCloseUp, stage]);
  const [shown, setShown] = useState<typeof wanted>();
  const scenes = shown?.key === wanted.key ? [shown] : shown ? [shown, wanted] : [wanted];

  const renderOverlay = (frame: Size) => {
    if (showing === 'split') {
      return <SplitLine width={frame.width} position={split} onChange={setSplit} />;
    }
    return (
      !shown?.isCloseUp && (
        <FaceBoxes boxes={boxes} frame={frame} selectedIndex={selectedIndex} onSelect={onSelect} />
      )
    );
  };

  return (
    <View style={styles.stage} onLayout={handleLayout} testID="stage">
      {stage &&
        scenes.map(scene => (
          <Scene
            key={scene.key}
            editing={editing}
            view={scene.view}
            stage={stage}
            originalShare={{ sharpened: 0, original: 100, split }[showing]}
            isShown={scene.key === shown?.key}
            onReady={() => setShown(scene)}
            renderOverlay={renderOverlay}
          />
        ))}
      <View style={styles.tags}>
        {showing !== 'sharpened' && (
          <AppText variant="tag" style={styles.tag}>
            {text.editor.original}
          </AppText>
        )}
        {showing === 'split' && (
          <AppText variant="tag" style={styles.tag}>
            {text.editor.sharpened}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  tags: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.small,
    pointerEvents: 'none',
  },
  tag: {
    paddingHorizontal: space.small,
    paddingVertical: 2,
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
    backgroundColor: palette.ground,
  },
});

export default Stage;
