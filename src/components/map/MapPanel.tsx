import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapProps } from './types';
import { useServices } from '../../hooks/useServices';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { createStylesHook, SPACING, useTheme } from '../../theme';
import { IconButton } from '../IconButton';
import { SegmentedControl } from '../SegmentedControl';

const MAP_TYPES = ['standard', 'satellite'] as const;
const PADDING_BELOW_CONTROLS = { top: 68, right: 32, bottom: 24, left: 32 };

interface MapPanelProps extends Pick<MapProps, 'polylines' | 'markers' | 'focusCoordinates'> {
  edgePadding?: MapProps['edgePadding'];
  /** Absolutely positioned overlays. Google's logo at the bottom left must stay visible. */
  children?: ReactNode;
}

/** The map at the top of a screen. Keep it outside scroll views, which would take its gestures. */
export function MapPanel({
  children,
  edgePadding = PADDING_BELOW_CONTROLS,
  ...mapProps
}: MapPanelProps): ReactElement {
  const { t } = useTranslation();
  const { MapView, CapturableMapView } = useServices();
  const { colorScheme } = useTheme();
  const { mapType } = useSettings();
  const updateSettings = useUpdateSettings();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasTiles = CapturableMapView !== null;

  return (
    <View style={[styles.panel, isExpanded && styles.expanded]}>
      <MapView
        {...mapProps}
        mapType={mapType}
        colorScheme={colorScheme}
        edgePadding={edgePadding}
        isInteractive
      />
      <View style={styles.controls}>
        <IconButton
          icon={isExpanded ? 'compress-alt' : 'expand-alt'}
          label={isExpanded ? t('common.map.collapse') : t('common.map.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {hasTiles && (
          <SegmentedControl
            isCompact
            label={t('common.mapTypes.label')}
            options={MAP_TYPES.map((value) => ({ value, label: t(`common.mapTypes.${value}`) }))}
            value={mapType}
            onChange={(value) => updateSettings({ mapType: value })}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    height: '34%',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.mapBackground,
  },
  expanded: { height: '68%' },
  controls: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
