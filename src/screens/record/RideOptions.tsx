import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../../components/Row';
import { SportRow } from '../../components/run/SportPicker';
import { Toggle } from '../../components/Toggle';
import type { RecordingMode } from '../../domain/run';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';

export function RideOptions({ mode }: { mode: RecordingMode }): ReactElement {
  const { t } = useTranslation();
  const { sport, autoRearm } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <RowGroup>
      <SportRow sport={sport} onChange={(value) => updateSettings({ sport: value })} />
      {mode === 'auto' && (
        <Row
          icon="redo"
          tone="info"
          title={t('record.allDay.title')}
          description={t('record.allDay.description')}
          accessory={
            <Toggle
              label={t('record.allDay.title')}
              isOn={autoRearm}
              onChange={(isOn) => updateSettings({ autoRearm: isOn })}
            />
          }
        />
      )}
    </RowGroup>
  );
}
