import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeTimeDifference } from './formatDifference';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Corner } from '../../domain/comparison/types';
import { createStylesHook, RADIUS, SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '../../theme';

interface SelectedCornerChipProps {
  corner: Corner;
  onClose: () => void;
}

/** Lies over the map while it is focused on a corner, and leads back to the whole route. */
export function SelectedCornerChip({ corner, onClose }: SelectedCornerChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const difference = describeTimeDifference(corner.timeDifferenceS);
  return (
    <Touchable aria-label={t('compare.corner.showRoute')} onPress={onClose} style={styles.chip}>
      <AppText variant="secondaryStrong" color={difference.tone}>
        {difference.text}
      </AppText>
      <Icon name="times" size={13} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SPACING.sm,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
