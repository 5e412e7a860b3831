import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComparedRunLoader } from './ComparedRunLoader';
import { FriendRunList } from './picker/FriendRunList';
import { OwnRunList } from './picker/OwnRunList';
import { SpotRunList } from './picker/SpotRunList';
import { StackScreen } from '../../components/layout/StackScreen';
import { Toolbar } from '../../components/layout/Toolbar';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { RootScreenProps } from '../../navigation/routes';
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
          <Toolbar>
            <SegmentedControl
              label={t('compare.picker.source')}
              options={SOURCES.map((value) => ({
                value,
                label: t(`compare.picker.${value}.title`),
              }))}
              value={source}
              onChange={setSource}
            />
          </Toolbar>
          <RunList
            base={base}
            onSelect={(other) => navigation.navigate('Compare', { base: route.params.base, other })}
          />
        </StackScreen>
      )}
    </ComparedRunLoader>
  );
}
