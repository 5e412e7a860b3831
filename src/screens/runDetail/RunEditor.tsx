import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuItem } from '../../components/overlays/MenuSheet';
import { TextInputDialog } from '../../components/overlays/TextInputDialog';
import { SPORT_ICONS, SportSheet } from '../../components/run/SportPicker';
import type { StoredRun } from '../../database/runTypes';
import { TEXT_LIMITS } from '../../domain/limits';
import { useDeleteRun } from '../../hooks/useDeleteRun';
import { useChangeRuns } from '../../hooks/useRuns';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { useExportRun } from '../gpx/useExportRun';

export type RunEditorStep = 'closed' | 'menu' | 'name' | 'spot' | 'sport';

interface RunEditorProps {
  run: StoredRun;
  step: RunEditorStep;
  onStepChange: (step: RunEditorStep) => void;
}

/** Run Detail's menu, and the dialogs and sheet that it opens. */
export function RunEditor({ run, step, onStepChange }: RunEditorProps): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const changeRuns = useChangeRuns();
  const deleteRun = useDeleteRun();
  const exportRun = useExportRun();
  const closeEditor = (): void => onStepChange('closed');

  function saveName(name: string): void {
    if (changeRuns((runs) => runs.renameRun(run.id, name))) closeEditor();
  }

  function saveSpotName(spotName: string): void {
    if (changeRuns((runs) => runs.setTypedSpotName(run.id, spotName))) closeEditor();
  }

  async function handleDelete(): Promise<void> {
    if (await deleteRun(run)) closeScreen();
  }

  const menuItems: MenuItem[] = [
    { icon: 'pen', label: t('runs.detail.rename'), onPress: () => onStepChange('name') },
    {
      icon: 'map-marker-alt',
      label: t('runs.detail.editSpot'),
      onPress: () => onStepChange('spot'),
    },
    {
      icon: SPORT_ICONS[run.sport],
      label: t('runs.detail.changeSport'),
      onPress: () => onStepChange('sport'),
    },
    {
      icon: 'file-export',
      label: t('runs.detail.exportGpx'),
      onPress: () => exportRun.mutate(run),
    },
    { icon: 'trash-alt', tone: 'negative', label: t('runs.detail.delete'), onPress: handleDelete },
  ];

  return (
    <>
      {step === 'menu' && <MenuSheet title={run.name} items={menuItems} onClose={closeEditor} />}
      {step === 'name' && (
        <TextInputDialog
          title={t('runs.detail.rename')}
          label={t('runs.detail.nameLabel')}
          initialText={run.name}
          limit={TEXT_LIMITS.runName}
          onSubmit={saveName}
          onClose={closeEditor}
        />
      )}
      {step === 'spot' && (
        <TextInputDialog
          title={t('runs.detail.editSpot')}
          label={t('runs.detail.spotLabel')}
          initialText={run.spotName ?? ''}
          limit={TEXT_LIMITS.spotName}
          onSubmit={saveSpotName}
          onClose={closeEditor}
        />
      )}
      {step === 'sport' && (
        <SportSheet
          sport={run.sport}
          onChange={(sport) => changeRuns((runs) => runs.setSport(run.id, sport))}
          onClose={closeEditor}
        />
      )}
    </>
  );
}
