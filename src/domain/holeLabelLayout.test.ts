import catalogue from '../../assets/catalogue.json';
import { getLayoutBounds } from './courseHoles';
import { layOutHoleLabels } from './holeLabelLayout';
import { sumOverlap } from './labelLayout';
import { fitCamera, getVisibleRect } from './mercator';

// The room between the legend and the panel.
const LARGE_PHONE = { width: 390, height: 430 };
const SMALL_PHONE = { width: 320, height: 210 };

function layOutSection(course, section, size, extraZoom = 0) {
  const holes = course.holes.filter((hole) => hole.section === section);
  const camera = fitCamera(getLayoutBounds(course, holes), {
    width: size.width - 44,
    height: size.height - 44,
  });
  const area = extraZoom === 0 ? getVisibleRect(camera, size) : undefined;
  return layOutHoleLabels(holes, camera.zoom + extraZoom, { area });
}

function countOverlaps(layout) {
  const placements = layout.filter(Boolean);
  return placements.filter(({ rects }, index) =>
    placements.slice(index + 1).some((other) => sumOverlap(rects, other.rects) > 0),
  ).length;
}

describe.each([
  { name: '霞ヶ関 East', id: 'c00468', section: 'East' },
  { name: '霞ヶ関 West', id: 'c00468', section: 'West' },
  { name: '廣野', id: 'c01293', section: null },
])('$name', ({ id, section }) => {
  const course = catalogue.courses.find((candidate) => candidate.id === id);

  it('names the wind on all 18 holes on a large phone', () => {
    const variants = layOutSection(course, section, LARGE_PHONE).map(
      (placement) => placement?.variant,
    );

    expect(variants).toEqual(Array(18).fill(expect.stringMatching(/full|short/)));
  });

  it('overlaps no labels on a small phone', () => {
    expect(countOverlaps(layOutSection(course, section, SMALL_PHONE))).toBe(0);
  });

  it('labels all 18 holes in full once a small phone zooms in', () => {
    const variants = layOutSection(course, section, SMALL_PHONE, 1.5).map(
      (placement) => placement?.variant,
    );

    expect(variants).toEqual(Array(18).fill('full'));
  });
});
