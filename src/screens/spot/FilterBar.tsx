import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { scrollRowStyles } from './scrollRowStyles';
import { FilterChip } from '../../components/FilterChip';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { SPORT_ICONS } from '../../components/run/SportPicker';
import { SPORTS, type Sport } from '../../domain/run';

export interface LeaderboardFilters {
  sport: Sport | undefined;
  bestPerRider: boolean;
  friends: boolean;
}

export const NO_FILTERS: LeaderboardFilters = {
  sport: undefined,
  bestPerRider: false,
  friends: false,
};

interface FilterBarProps {
  filters: LeaderboardFilters;
  onChange: (filters: LeaderboardFilters) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [isSportMenuOpen, setIsSportMenuOpen] = useState(false);

  function getSportLabel(sport: Sport | undefined): string {
    return sport ? t(`common.sports.${sport}`) : t('spots.leaderboard.allSports');
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={scrollRowStyles.row}
        contentContainerStyle={scrollRowStyles.content}
      >
        <FilterChip
          hasMenu
          label={getSportLabel(filters.sport)}
          isActive={filters.sport !== undefined}
          onPress={() => setIsSportMenuOpen(true)}
        />
        <FilterChip
          label={t('spots.leaderboard.bestPerRider')}
          isActive={filters.bestPerRider}
          onPress={() => onChange({ ...filters, bestPerRider: !filters.bestPerRider })}
        />
        <FilterChip
          label={t('spots.leaderboard.friends')}
          isActive={filters.friends}
          onPress={() => onChange({ ...filters, friends: !filters.friends })}
        />
      </ScrollView>
      {isSportMenuOpen && (
        <MenuSheet
          title={t('common.sport')}
          items={[undefined, ...SPORTS].map((sport) => ({
            icon: sport ? SPORT_ICONS[sport] : 'layer-group',
            label: getSportLabel(sport),
            isSelected: sport === filters.sport,
            onPress: () => onChange({ ...filters, sport }),
          }))}
          onClose={() => setIsSportMenuOpen(false)}
        />
      )}
    </>
  );
}
