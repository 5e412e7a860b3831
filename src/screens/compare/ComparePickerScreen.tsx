import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComparedRunLoader } from './ComparedRunLoader';
import { OwnRunList } from './OwnRunList';
import { StackScreen } from '../../components/layout/StackScreen';
import type { RootScreenProps } from '../../navigation/routes';

export function ComparePickerScreen({
  route,
  navigation,
}: RootScreenProps<'ComparePicker'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ComparedRunLoader reference={route.params.base}>
      {(base) => (
        <StackScreen title={t('compare.picker.title')} subtitle={base.name}>
          <OwnRunList
            base={base}
            onSelect={(other) => navigation.navigate('Compare', { base: route.params.base, other })}
          />
        </StackScreen>
      )}
    </ComparedRunLoader>
  );
}
