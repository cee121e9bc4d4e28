import { renderHook } from '@testing-library/react-native';
import { CITY_CENTER, moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import { bundledCity } from '@/services/bundledCity';
import { getTargetRegion } from '../camera';
import { useMapCamera } from '../useMapCamera';

const SIZE = { width: 390, height: 844 };
const PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const TARGET = { points: [CITY_CENTER], maxZoom: 16, padding: PADDING };
const PANNED_REGION = { ...getTargetRegion(TARGET, SIZE), longitude: CITY_CENTER.lng + 0.01 };

function renderCamera() {
  const { result, rerender } = renderHook(
    (props) => useMapCamera(props.target, props.size, bundledCity.city.bounds),
    { initialProps: { target: TARGET, size: SIZE } },
  );
  const animateToRegion = jest.fn();
  result.current.mapRef.current = { animateToRegion };
  return { camera: result.current, rerender, animateToRegion };
}

describe('useMapCamera', () => {
  it('gives a recreated map the region that the user panned to', () => {
    const { camera } = renderCamera();

    camera.handleRegionChange(PANNED_REGION);

    expect(camera.getRegion()).toEqual(PANNED_REGION);
  });

  it('repeats a move that was requested before the map was ready', () => {
    const { camera, rerender, animateToRegion } = renderCamera();
    const target = { ...TARGET, points: [moveNorth(CITY_CENTER, 500)] };
    rerender({ target, size: SIZE });

    camera.handleReady();

    expect(animateToRegion).toHaveBeenLastCalledWith(getTargetRegion(target, SIZE), 0);
  });

  it('stays in place when the keyboard resizes the map', () => {
    const { rerender, animateToRegion } = renderCamera();

    rerender({ target: TARGET, size: { ...SIZE, height: 500 } });

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it('fits the target again once the map is measured', () => {
    const size = { width: 358, height: 140 };
    const { result, rerender } = renderHook(
      (measuredSize) => useMapCamera(TARGET, measuredSize, bundledCity.city.bounds),
      { initialProps: undefined },
    );

    rerender(size);

    expect(result.current.getRegion()).toEqual(getTargetRegion(TARGET, size));
  });
});
