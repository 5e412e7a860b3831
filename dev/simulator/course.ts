import type { Coordinate, PlanarPoint } from '../../src/domain/geo';

/** Near Bormio, Italy. */
export const DEFAULT_START: Coordinate = { lat: 46.475, lng: 10.372 };
export const DEFAULT_START_ALTITUDE_M = 1480;
const DEFAULT_GRADE = 0.08;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A circular arc, or a straight when `turnDegrees` is 0. A positive turn is to the right. */
export interface CourseSection {
  lengthM: number;
  turnDegrees: number;
  /** Metres of descent per metre ridden. */
  grade?: number;
}

export interface CourseVertex extends PlanarPoint {
  altitudeM: number;
  curvaturePerM: number;
}

export interface Course {
  /** The origin of the vertices' plane. */
  start: Coordinate;
  lengthM: number;
  /** One vertex per metre, so an index is also a distance from the start. */
  vertices: CourseVertex[];
  sections: (CourseSection & { startM: number })[];
}

export interface CoursePlacement {
  start?: Coordinate;
  /** Clockwise from north. */
  startHeadingDegrees?: number;
  startAltitudeM?: number;
}

export function createStraight(lengthM: number): CourseSection {
  return { lengthM, turnDegrees: 0 };
}

export function createTurn(turnDegrees: number, radiusM: number): CourseSection {
  return { lengthM: Math.abs(turnDegrees) * RADIANS_PER_DEGREE * radiusM, turnDegrees };
}

/** Joins `sections` end to end. Each section's length is rounded to a whole metre. */
export function buildCourse(
  sections: readonly CourseSection[],
  {
    start = DEFAULT_START,
    startHeadingDegrees = 0,
    startAltitudeM = DEFAULT_START_ALTITUDE_M,
  }: CoursePlacement = {},
): Course {
  const vertices: CourseVertex[] = [{ x: 0, y: 0, altitudeM: startAltitudeM, curvaturePerM: 0 }];
  const placedSections: Course['sections'] = [];
  let headingRad = startHeadingDegrees * RADIANS_PER_DEGREE;

  for (const section of sections) {
    const lengthM = Math.max(1, Math.round(section.lengthM));
    const curvaturePerM = (section.turnDegrees * RADIANS_PER_DEGREE) / lengthM;
    placedSections.push({ ...section, lengthM, startM: vertices.length - 1 });
    for (let step = 0; step < lengthM; step++) {
      const previous = vertices[vertices.length - 1];
      vertices.push({
        x: previous.x + Math.sin(headingRad + curvaturePerM / 2),
        y: previous.y + Math.cos(headingRad + curvaturePerM / 2),
        altitudeM: previous.altitudeM - (section.grade ?? DEFAULT_GRADE),
        curvaturePerM,
      });
      headingRad += curvaturePerM;
    }
  }
  return { start, lengthM: vertices.length - 1, vertices, sections: placedSections };
}

/** The part of `course` between two distances, for a rider who starts late or stops early. */
export function sliceCourse(course: Course, startM: number, endM = course.lengthM): Course {
  return {
    start: course.start,
    lengthM: endM - startM,
    vertices: course.vertices.slice(startM, endM + 1),
    sections: course.sections
      .filter((section) => section.startM >= startM && section.startM + section.lengthM <= endM)
      .map((section) => ({ ...section, startM: section.startM - startM })),
  };
}

interface SwitchbackOptions extends CoursePlacement {
  legCount?: number;
  legLengthM?: number;
  legSpacingM?: number;
}

/** Parallel straight legs joined by half circles. The first hairpin turns right. */
export function createSwitchbackCourse({
  legCount = 8,
  legLengthM = 120,
  legSpacingM = 13,
  ...placement
}: SwitchbackOptions = {}): Course {
  const sections = [createStraight(legLengthM)];
  for (let legIndex = 1; legIndex < legCount; legIndex++) {
    const turnDegrees = legIndex % 2 === 1 ? 180 : -180;
    sections.push(createTurn(turnDegrees, legSpacingM / 2), createStraight(legLengthM));
  }
  return buildCourse(sections, { startHeadingDegrees: 90, ...placement });
}
