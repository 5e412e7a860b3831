import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccentGradient } from '../../components/AccentGradient';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, RADIUS } from '../../theme';

interface ArmButtonProps {
  diameter: number;
  isBlocked: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function ArmButton({ diameter, isBlocked, isBusy, onPress }: ArmButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const haloWidth = { padding: Math.round(diameter * 0.06) };
  const labelSize = { fontSize: diameter * 0.155, lineHeight: diameter * 0.2 };
  const color = isBlocked ? 'textMuted' : 'onAccentFill';
  const Face = isBlocked ? View : AccentGradient;

  return (
    <Touchable
      aria-label={t('record.arm')}
      disabled={isBlocked || isBusy}
      onPress={onPress}
      style={[{ width: diameter, height: diameter }, haloWidth, !isBlocked && styles.outerHalo]}
    >
      <View style={[styles.circle, haloWidth, !isBlocked && styles.innerHalo]}>
        <Face style={[styles.circle, styles.face]}>
          <Icon name="bolt" size={diameter * 0.13} color={color} />
          <AppText variant="title" color={color} style={labelSize}>
            {t('record.arm')}
          </AppText>
        </Face>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  outerHalo: { borderRadius: RADIUS.pill, backgroundColor: `${colors.accentFill}12` },
  innerHalo: { backgroundColor: `${colors.accentFill}26` },
  circle: { flex: 1, borderRadius: RADIUS.pill },
  face: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.border },
}));
