import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SPACING, type ColorName } from '../theme';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  variant?: 'figure' | 'largeFigure' | 'headlineFigure';
  color?: ColorName;
  labelColor?: ColorName;
}

/** A labelled number with a small unit. A `Measurement` can be spread into it. */
export function Figure({
  label,
  value,
  unit,
  variant = 'figure',
  color,
  labelColor = 'textMuted',
}: FigureProps): ReactElement {
  return (
    <View accessible aria-label={`${label} ${value} ${unit ?? ''}`.trim()} style={styles.figure}>
      <AppText variant="label" color={labelColor}>
        {label}
      </AppText>
      <View style={styles.measurement}>
        <AppText variant={variant} color={color}>
          {value}
        </AppText>
        {unit !== undefined && (
          <AppText
            variant={variant === 'figure' ? 'captionStrong' : 'secondaryStrong'}
            color={labelColor}
          >
            {unit}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Spreads figures across a line, and wraps them when the text is large. */
export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  figure: { gap: 2 },
  measurement: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
});
