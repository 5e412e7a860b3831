import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../navigation/useRootNavigation';
import { IconButton } from '../IconButton';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <IconButton
      icon="cog"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
