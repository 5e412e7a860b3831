import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '../../navigation/useCloseScreen';
import { Button } from '../Button';

/** Closes the screen that contains it. */
export function DoneButton(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return <Button label={t('common.done')} onPress={closeScreen} />;
}
