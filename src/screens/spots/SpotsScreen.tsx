import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NearbySpots } from './NearbySpots';
import { SpotList } from './SpotList';
import type { SpotScope } from '../../api/types';
import { TabScreen } from '../../components/layout/TabScreen';
import { Toolbar } from '../../components/layout/Toolbar';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SignInGate } from '../../components/SignInGate';
import { useSpots } from '../../hooks/useSpots';

const SCOPES: SpotScope[] = ['near', 'world'];

export function SpotsScreen(): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<SpotScope>('near');
  return (
    <TabScreen title={t('common.tabs.Spots')}>
      <SignInGate
        icon="map-marked-alt"
        title={t('spots.signedOut.title')}
        message={t('spots.signedOut.message')}
      >
        <Toolbar>
          <SegmentedControl
            label={t('spots.scopes.label')}
            options={SCOPES.map((value) => ({ value, label: t(`spots.scopes.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        </Toolbar>
        {scope === 'near' ? <NearbySpots onShowWorld={() => setScope('world')} /> : <WorldSpots />}
      </SignInGate>
    </TabScreen>
  );
}

function WorldSpots(): ReactElement {
  const { t } = useTranslation();
  const query = useSpots({ scope: 'world' });
  return <SpotList query={query} emptyTitle={t('spots.empty.world')} />;
}
