import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { describeTimeDifference } from './formatDifference';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { Corner } from '../../domain/comparison/types';
import { useUnits } from '../../hooks/useSettings';
import { createStylesHook, RADIUS, SCREEN_MARGIN, SPACING } from '../../theme';
import { formatSpeed } from '../../utils/formatMeasurement';
import { joinDetails } from '../../utils/joinDetails';

interface CornerCardProps {
  corner: Corner;
  isSelected: boolean;
  onPress: () => void;
}

function CornerCard({ corner, isSelected, onPress }: CornerCardProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const styles = useStyles();
  const name = t('compare.corner.name', { number: corner.number });
  const direction = t(`compare.corner.${corner.turnDirection}`);
  const difference = describeTimeDifference(corner.timeDifferenceS);
  const minSpeeds = t('compare.corner.speeds', {
    base: formatSpeed(corner.baseSpeeds.minSpeedMps, units, 0).value,
    other: formatSpeed(corner.otherSpeeds.minSpeedMps, units, 0).text,
  });

  return (
    <Touchable
      aria-label={[name, direction, difference.text, minSpeeds].join(', ')}
      aria-expanded={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <AppText variant="label" color={isSelected ? 'accent' : 'textMuted'}>
        {joinDetails(String(corner.number), direction)}
      </AppText>
      <AppText variant="button" color={difference.tone}>
        {difference.text}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {minSpeeds}
      </AppText>
    </Touchable>
  );
}

interface CornerListProps {
  corners: readonly Corner[];
  selectedCorner: Corner | null;
  onSelectCorner: (corner: Corner | null) => void;
}

/** Memoised, because its parent renders on every movement of the chart's cursor. */
export const CornerList = memo(function CornerList({
  corners,
  selectedCorner,
  onSelectCorner,
}: CornerListProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlatList<Corner>>(null);

  useEffect(() => {
    if (selectedCorner) listRef.current?.scrollToItem({ item: selectedCorner, viewPosition: 0.5 });
  }, [selectedCorner]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={corners}
      keyExtractor={(corner) => String(corner.number)}
      // A card that is not rendered yet has no measured position.
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: corner }) => (
        <CornerCard
          corner={corner}
          isSelected={corner === selectedCorner}
          onPress={() => onSelectCorner(corner === selectedCorner ? null : corner)}
        />
      )}
    />
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  list: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN - SPACING.xs },
  card: {
    minWidth: 112,
    gap: 2,
    marginHorizontal: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
}));
