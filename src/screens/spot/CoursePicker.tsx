import { sort } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { formatCourseDetails, formatCourseName } from './courseLabels';
import { scrollRowStyles } from './scrollRowStyles';
import type { SpotDetail } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RouteThumbnail } from '../../components/map/RouteThumbnail';
import { Touchable } from '../../components/Touchable';
import type { Coordinate } from '../../domain/geo';
import { decodeThumbnail } from '../../domain/thumbnail';
import { useUnits } from '../../hooks/useSettings';
import { createStylesHook, RADIUS } from '../../theme';

const THUMBNAIL_SIZE = 56;

/** A course, or "All runs" when `id` and `thumbnail` are null. */
interface CourseOption {
  id: string | null;
  thumbnail: Coordinate[] | null;
  name: string;
  details: string;
}

interface CourseCardProps {
  option: CourseOption;
  isSelected: boolean;
  onPress: () => void;
}

function CourseCard({ option, isSelected, onPress }: CourseCardProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {option.thumbnail ? (
        <RouteThumbnail coordinates={option.thumbnail} size={THUMBNAIL_SIZE} color={color} />
      ) : (
        <View style={styles.iconTile}>
          <Icon name="layer-group" size={20} color={color} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{option.name}</AppText>
        <AppText variant="secondary" color="textMuted">
          {option.details}
        </AppText>
      </View>
    </Touchable>
  );
}

interface CoursePickerProps {
  spot: SpotDetail;
  /** Null selects "All runs". */
  courseId: string | null;
  onChange: (courseId: string | null) => void;
}

export function CoursePicker({ spot, courseId, onChange }: CoursePickerProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const options: CourseOption[] = [
    ...spot.courses.map((course) => ({
      id: course.id,
      thumbnail: decodeThumbnail(course.thumbnail),
      name: formatCourseName(course, units),
      details: formatCourseDetails(course, units),
    })),
    {
      id: null,
      thumbnail: null,
      name: t('spots.courses.allRuns'),
      details: t('spots.courses.anyRoute'),
    },
  ];
  // The option that the tab opens on comes first, so that it is visible without scrolling.
  const orderedOptions = sort(options, (option) => (option.id === spot.defaultCourseId ? 0 : 1));

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('spots.courses.label')}
      showsHorizontalScrollIndicator={false}
      style={scrollRowStyles.row}
      contentContainerStyle={scrollRowStyles.content}
      data={orderedOptions}
      keyExtractor={(option) => option.id ?? 'allRuns'}
      renderItem={({ item: option }) => (
        <CourseCard
          option={option}
          isSelected={option.id === courseId}
          onPress={() => onChange(option.id)}
        />
      )}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
  iconTile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.background,
  },
  text: { gap: 2 },
}));
