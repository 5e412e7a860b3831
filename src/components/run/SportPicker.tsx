import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPORTS, type Sport } from '../../domain/run';
import type { IconName } from '../Icon';
import { MenuSheet } from '../overlays/MenuSheet';
import { Row } from '../Row';

export const SPORT_ICONS: Record<Sport, IconName> = {
  longboard: 'road',
  mountain_bike: 'biking',
  snowboard: 'snowboarding',
  ski: 'skiing',
  other: 'mountain',
};

interface SportPickerProps {
  sport: Sport;
  onChange: (sport: Sport) => void;
}

export function SportSheet({
  sport,
  onChange,
  onClose,
}: SportPickerProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const items = SPORTS.map((option) => ({
    icon: SPORT_ICONS[option],
    label: t(`common.sports.${option}`),
    isSelected: option === sport,
    onPress: () => onChange(option),
  }));
  return <MenuSheet title={t('common.sport')} items={items} onClose={onClose} />;
}

export function SportRow({ sport, onChange }: SportPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row
        icon={SPORT_ICONS[sport]}
        title={t('common.sport')}
        value={t(`common.sports.${sport}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SportSheet sport={sport} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
