import React from 'react';
import { View } from 'react-native';
import { ASSISTED_STEP } from '../../config/limits';
import { type AdjustableProps, splitAdjustableProps } from './adjustableProps';

const STEPS: Record<string, number | undefined> = {
  ArrowRight: ASSISTED_STEP,
  ArrowUp: ASSISTED_STEP,
  ArrowLeft: -ASSISTED_STEP,
  ArrowDown: -ASSISTED_STEP,
  End: 100,
  Home: -100,
};

/** Lets the keyboard, and so a screen reader, move what a finger drags. */
const Adjustable: React.FC<AdjustableProps> = props => {
  const { moveBy, viewProps } = splitAdjustableProps(props);
  const keyboard: object = {
    onKeyDown(event: React.KeyboardEvent) {
      const step = STEPS[event.key];
      if (step) {
        event.preventDefault();
        moveBy(event.shiftKey ? Math.sign(step) : step);
      }
    },
  };
  return <View {...viewProps} {...keyboard} tabIndex={0} />;
};

export default Adjustable;
