import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ThemePreference } from '../../domain/settings';
import type { UnitSystem } from '../../domain/units';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';

const UNIT_SYSTEMS: UnitSystem[] = ['metric', 'imperial'];
const THEMES: ThemePreference[] = ['dark', 'light', 'system'];

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const { units, theme } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <RowGroup title={t('settings.groups.display')}>
      <Row
        icon="ruler"
        tone="info"
        title={t('settings.units.title')}
        value={t(`common.units.${units}.speed`)}
      >
        <SegmentedControl
          label={t('settings.units.title')}
          options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
          value={units}
          onChange={(value) => updateSettings({ units: value })}
        />
      </Row>
      <Row icon="adjust" title={t('settings.theme.title')}>
        <SegmentedControl
          label={t('settings.theme.title')}
          options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={theme}
          onChange={(value) => updateSettings({ theme: value })}
        />
      </Row>
    </RowGroup>
  );
}
