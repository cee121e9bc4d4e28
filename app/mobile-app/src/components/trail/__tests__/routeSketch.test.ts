import { CITY_CENTER, moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import { createSketchProjection, SKETCH_HEIGHT, SKETCH_WIDTH } from '../routeSketch';

it('centres a trail that has one stop', () => {
  const { projectPoint } = createSketchProjection([CITY_CENTER]);
  expect(projectPoint(CITY_CENTER)).toEqual({ x: SKETCH_WIDTH / 2, y: SKETCH_HEIGHT / 2 });
});

it('draws north at the top, inside the margin', () => {
  const northPoint = moveNorth(CITY_CENTER, 1000);
  const { projectPoint } = createSketchProjection([CITY_CENTER, northPoint]);
  expect(projectPoint(northPoint).y).toBeCloseTo(24);
});
