import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordingMode } from '../../domain/run';
import { SegmentedControl } from '../SegmentedControl';

const MODES: RecordingMode[] = ['auto', 'manual'];

interface ModeControlProps {
  label: string;
  mode: RecordingMode;
  onChange: (mode: RecordingMode) => void;
}

export function ModeControl({ label, mode, onChange }: ModeControlProps): ReactElement {
  const { t } = useTranslation();
  const options = MODES.map((value) => ({ value, label: t(`common.modes.${value}`) }));
  return <SegmentedControl label={label} options={options} value={mode} onChange={onChange} />;
}
