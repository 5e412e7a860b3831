import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import type { TabParamList } from './routes';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createStylesHook, RADIUS, RECORD_BUTTON_OVERHANG, SPACING } from '../theme';

const RECORD_BUTTON_SIZE = 60;
/** VoiceOver announces tabs only inside a `tabbar`, a role that Android rejects. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Runs: 'route',
  Stats: 'chart-line',
  Record: 'dot-circle',
  Spots: 'map-marked-alt',
  Friends: 'user-friends',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessibilityRole={TAB_BAR_ROLE}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={name === 'Record' ? styles.recordTab : styles.tab}
          >
            {name === 'Record' ? (
              <View style={styles.recordButton}>
                <Icon name={TAB_ICONS[name]} size={23} color="onAccentFill" />
              </View>
            ) : (
              <Icon name={TAB_ICONS[name]} size={20} color={color} />
            )}
            <AppText variant="captionStrong" color={color} numberOfLines={1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
  recordTab: { flex: 1, alignItems: 'center', marginTop: -RECORD_BUTTON_OVERHANG },
  recordButton: {
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.accentFill,
    boxShadow: `0 0 14px ${colors.accentFill}47`,
  },
}));
