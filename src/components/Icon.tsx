import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import type { ReactElement } from 'react';

import { useTheme, type ColorName } from '../theme';

/** The name of a FontAwesome 5 solid glyph. */
export type IconName = string;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 16, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <FontAwesome5 name={name} size={size} color={colors[color]} solid aria-hidden />;
}
