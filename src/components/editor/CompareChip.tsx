import React, { useRef } from 'react';
import { text } from '../../config/text';
import Chip from '../Chip';

const ACTIONS = [{ name: 'activate' }];
// A browser's Pressable otherwise waits 50 ms.
const AT_ONCE: object = { delayPressIn: 0 };

interface Props {
  isOn: boolean;
  iconOnly: boolean;
  onChange(isOn: boolean): void;
}

/** On while it is held. A screen reader can't hold, so its click switches it instead. */
const CompareChip: React.FC<Props> = ({ isOn, iconOnly, onChange }) => {
  const wasHeld = useRef(false);
  const handlePressIn = () => {
    wasHeld.current = true;
    onChange(true);
  };
  const handlePress = () => {
    if (!wasHeld.current) {
      onChange(!isOn);
    }
    wasHeld.current = false;
  };
  return (
    <Chip
      icon="eye"
      label={text.editor.compare}
      accessibilityHint={text.editor.compareHint}
      accessibilityActions={ACTIONS}
      isOn={isOn}
      iconOnly={iconOnly}
      {...AT_ONCE}
      onPressIn={handlePressIn}
      onPressOut={() => onChange(false)}
      onPress={handlePress}
      // Having a handler keeps a browser's own long-press menu away.
      onLongPress={() => (wasHeld.current = false)}
      onAccessibilityAction={() => onChange(!isOn)}
    />
  );
};

export default CompareChip;
