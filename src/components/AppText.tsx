import React, { useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import { ownSystemScale } from '../config/systemText';
import { palette, typeScale, type TypeVariant } from '../config/theme';
import { TextScaleContext } from '../hooks/useTextScale';

const LINE_HEIGHT = 1.35;

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: keyof typeof palette;
  centred?: boolean;
}

/** The one place where the Large text setting and the system's text size are applied. */
export function useTypeStyle(variant: TypeVariant) {
  const { size, weight, systemLimit } = typeScale[variant];
  const fontSize = size * useContext(TextScaleContext) * Math.min(ownSystemScale(), systemLimit);
  return { fontSize, fontWeight: weight, lineHeight: Math.round(fontSize * LINE_HEIGHT) };
}

const AppText: React.FC<Props> = ({ variant = 'body', tone = 'ink', centred, style, ...props }) => {
  const look = { color: palette[tone], textAlign: centred ? 'center' : undefined } as const;
  return (
    <Text
      maxFontSizeMultiplier={typeScale[variant].systemLimit}
      style={[useTypeStyle(variant), look, style]}
      {...props}
    />
  );
};

export default AppText;
