import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpotDetail } from '../../api/types';
import { MapPanel } from '../../components/map/MapPanel';
import type { MapMarker } from '../../components/map/types';
import type { Coordinate } from '../../domain/geo';
import { decodeThumbnail } from '../../domain/thumbnail';
import { useTheme } from '../../theme';

const LINE_WIDTH = 4;

interface CourseMapProps {
  spot: SpotDetail;
  /** Null shows every course. */
  courseId: string | null;
}

/** Where a spot's courses are. A spot without a course shows its first run. */
export function CourseMap({ spot, courseId }: CourseMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const routes = useMemo(() => {
    const courses = spot.courses.filter((course) => courseId === null || course.id === courseId);
    const sources = courses.length > 0 ? courses : [spot];
    return sources.map(({ id, thumbnail }) => ({ id, thumbnail: decodeThumbnail(thumbnail) }));
  }, [spot, courseId]);
  const focusCoordinates = useMemo(() => routes.flatMap((route) => route.thumbnail), [routes]);

  function createMarker(id: string, icon: 'start' | 'finish', coordinate: Coordinate): MapMarker {
    return { id: `${id}:${icon}`, icon, coordinate, accessibilityLabel: t(`common.map.${icon}`) };
  }

  return (
    <MapPanel
      focusCoordinates={focusCoordinates}
      polylines={routes.map(({ id, thumbnail }) => ({
        id,
        coordinates: thumbnail,
        color: colors.accentFill,
        width: LINE_WIDTH,
      }))}
      markers={routes.flatMap(({ id, thumbnail }) => [
        createMarker(id, 'start', thumbnail[0]),
        createMarker(id, 'finish', thumbnail[thumbnail.length - 1]),
      ])}
    />
  );
}
