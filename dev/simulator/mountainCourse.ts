import {
  buildCourse,
  createTurn,
  sliceCourse,
  type Course,
  type CoursePlacement,
  type CourseSection,
} from './course';
import { createRandom, type Random } from './random';

const DEFAULT_SEED = 24;
const DEFAULT_LENGTH_M = 2040;
const HAIRPIN_PROBABILITY = 0.55;
/** Below 90 degrees every metre of road advances along the fall line, so it never crosses itself. */
const MAX_TRAVERSE_DEGREES = 86;
const MAX_BEND_DEGREES = 16;

interface MountainCourseOptions extends Omit<CoursePlacement, 'startHeadingDegrees'> {
  seed?: number;
  lengthM?: number;
}

/** A traverse angle is a heading relative to the fall line, positive to its right. */
function generateSections(
  random: Random,
  startTraverseDegrees: number,
  minLengthM: number,
): CourseSection[] {
  const sections: CourseSection[] = [];
  let traverseDegrees = startTraverseDegrees;
  let totalLengthM = 0;

  function addSection(section: CourseSection): void {
    sections.push({ ...section, grade: random.sampleUniform(0.045, 0.12) });
    traverseDegrees += section.turnDegrees;
    totalLengthM += Math.floor(section.lengthM);
  }

  function addLeg(): void {
    const bendCount = Math.floor(random.sampleUniform(2, 6));
    for (let bendIndex = 0; bendIndex < bendCount; bendIndex++) {
      addSection({
        lengthM: random.sampleUniform(30, 70),
        turnDegrees: random.sampleUniform(
          Math.max(-MAX_BEND_DEGREES, -MAX_TRAVERSE_DEGREES - traverseDegrees),
          Math.min(MAX_BEND_DEGREES, MAX_TRAVERSE_DEGREES - traverseDegrees),
        ),
      });
    }
  }

  function addCorner(): void {
    const isHairpin = random.sampleUniform(0, 1) < HAIRPIN_PROBABILITY;
    const exitDegrees = isHairpin
      ? random.sampleUniform(68, MAX_TRAVERSE_DEGREES)
      : random.sampleUniform(20, 50);
    const radiusM = isHairpin ? random.sampleUniform(9, 16) : random.sampleUniform(20, 42);
    addSection(createTurn(-Math.sign(traverseDegrees) * exitDegrees - traverseDegrees, radiusM));
  }

  while (totalLengthM < minLengthM) {
    addLeg();
    addCorner();
  }
  return sections;
}

/** A mountain road: irregular legs across a slope, joined by sweepers and hairpins. */
export function createMountainCourse({
  seed = DEFAULT_SEED,
  lengthM = DEFAULT_LENGTH_M,
  ...placement
}: MountainCourseOptions = {}): Course {
  const random = createRandom(seed);
  const fallLineDegrees = random.sampleUniform(0, 360);
  const startTraverseDegrees = random.sampleUniform(30, 70);
  const course = buildCourse(generateSections(random, startTraverseDegrees, lengthM), {
    ...placement,
    startHeadingDegrees: fallLineDegrees + startTraverseDegrees,
  });
  return sliceCourse(course, 0, Math.round(lengthM));
}
