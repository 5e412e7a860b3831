import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ComparedRunLoader } from './ComparedRunLoader';
import { FriendRunList } from './picker/FriendRunList';
import { OwnRunList } from './picker/OwnRunList';
import { SpotRunList } from './picker/SpotRunList';
import { StackScreen } from '../../components/layout/StackScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { RootScreenProps } from '../../navigation/routes';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { formatDuration } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';

const SOURCES = ['own', 'friends', 'spot'] as const;
const RUN_LISTS = { own: OwnRunList, friends: FriendRunList, spot: SpotRunList };

export function ComparePickerScreen({
  route,
  navigation,
}: RootScreenProps<'ComparePicker'>): ReactElement {
  const { t } = useTranslation();
  const [source, setSource] = useState<(typeof SOURCES)[number]>('own');
  const RunList = RUN_LISTS[source];

  return (
    <ComparedRunLoader reference={route.params.base}>
      {(base) => (
        <StackScreen
          title={t('compare.picker.title')}
          subtitle={joinDetails(base.riderName, base.name, formatDuration(base.movingTimeS))}
        >
          <View style={styles.sources}>
            <SegmentedControl
              label={t('compare.picker.source')}
              options={SOURCES.map((value) => ({
                value,
                label: t(`compare.picker.${value}.title`),
              }))}
              value={source}
              onChange={setSource}
            />
          </View>
          <RunList
            base={base}
            onSelect={(other) => navigation.navigate('Compare', { base: route.params.base, other })}
          />
        </StackScreen>
      )}
    </ComparedRunLoader>
  );
}

const styles = StyleSheet.create({
  sources: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
