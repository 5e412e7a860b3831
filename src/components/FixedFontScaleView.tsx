import { createContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const AllowFontScalingContext = createContext(true);

/** For text that is part of a drawing of fixed size, and so ignores the system's font scale. */
export function FixedFontScaleView(viewProps: ViewProps): ReactElement {
  return (
    <AllowFontScalingContext value={false}>
      <View testID="fixed-font-scale" {...viewProps} />
    </AllowFontScalingContext>
  );
}
