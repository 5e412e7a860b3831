import type { ReactElement } from 'react';

import { HeaderBar } from '../../components/layout/HeaderBar';
import { SettingsButton } from '../../components/layout/SettingsButton';
import { Wordmark } from '../../components/Wordmark';

export function BrandHeader(): ReactElement {
  return (
    <HeaderBar actions={<SettingsButton />}>
      <Wordmark />
    </HeaderBar>
  );
}
