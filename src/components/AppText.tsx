import { useContext, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, useTheme, type ColorName, type TextVariant } from '../theme';
import { AllowFontScalingContext } from './FixedFontScaleView';

const LARGE_FONT_SIZE = 20;
const LARGE_TEXT_MAX_SCALE = 1.15;
const BODY_TEXT_MAX_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const allowFontScaling = useContext(AllowFontScalingContext);
  const variantStyle = TYPOGRAPHY[variant];
  const isLarge = (variantStyle.fontSize ?? 0) >= LARGE_FONT_SIZE;
  return (
    <Text
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={isLarge ? LARGE_TEXT_MAX_SCALE : BODY_TEXT_MAX_SCALE}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
