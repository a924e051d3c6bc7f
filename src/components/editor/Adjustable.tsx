import React from 'react';
import { View } from 'react-native';
import { ASSISTED_STEP } from '../../config/limits';
import { type AdjustableProps, splitAdjustableProps } from './adjustableProps';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Lets a screen reader move what a finger drags. */
const Adjustable: React.FC<AdjustableProps> = props => {
  const { moveBy, viewProps } = splitAdjustableProps(props);
  return (
    <View
      {...viewProps}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        moveBy(actionName === 'increment' ? ASSISTED_STEP : -ASSISTED_STEP)
      }
    />
  );
};

export default Adjustable;
