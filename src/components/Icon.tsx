import FontAwesome6, {
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import React from 'react';
import { palette } from '../config/theme';

export type IconName = FontAwesome6SolidIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof typeof palette;
}

const Icon: React.FC<Props> = ({ name, size = 16, tone = 'ink' }) => (
  <FontAwesome6 iconStyle="solid" name={name} size={size} color={palette[tone]} aria-hidden />
);

export default Icon;
