import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconChip } from '../../components/IconChip';
import { SPACING, useTheme } from '../../theme';

const ROUTE_PATH = 'M12 12C60 6 96 8 112 16S70 30 62 38S150 28 176 36S128 54 122 62S180 60 208 72';

/** A switchback road from its start to its finish, beside the icon of a sign-in step. */
export function SignInIllustration({ icon }: { icon: IconName }): ReactElement {
  const { colors, tints } = useTheme();
  return (
    <Card aria-hidden style={styles.card}>
      <IconChip icon={icon} size={64} />
      <View style={styles.route}>
        <Svg width="100%" height="100%" viewBox="0 0 220 84" fill="none" strokeLinejoin="round">
          <Path d={ROUTE_PATH} stroke={tints.accent} strokeWidth={11} />
          <Path d={ROUTE_PATH} stroke={colors.accentFill} strokeWidth={4} />
          <G stroke={colors.switchThumb} strokeWidth={2.5}>
            <Circle cx={12} cy={12} r={7} fill={colors.positive} />
            <Circle cx={208} cy={72} r={7} fill={colors.negative} />
          </G>
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  route: { flex: 1, height: 84 },
});
