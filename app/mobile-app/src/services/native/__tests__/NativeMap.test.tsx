import { createRef } from 'react';
import { Dimensions, Image, Platform } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { finishMapLoading, flushAsyncWork, renderApp } from '../../../../test/renderApp';
import { bundledCity } from '../../bundledCity';
import type { MapViewHandle } from '../../map.types';
import { createNativeMapComponents } from '../createNativeMapComponents';

const map = createNativeMapComponents(bundledCity.tileSet);
const itOnIos = Platform.OS === 'ios' ? it : () => undefined;
const itOnAndroid = Platform.OS === 'android' ? it : () => undefined;

const CENTER = { latitude: 0, longitude: 0 };
const REGION = { ...CENTER, latitudeDelta: 8, longitudeDelta: 4 };
const UNCOVERED_REGION = { latitude: 1, longitude: 0, latitudeDelta: 6, longitudeDelta: 4 };
const IMAGE_ASSET = 7;

function renderMap(props = {}) {
  render(
    <map.MapView
      initialRegion={REGION}
      height={800}
      bottomInset={200}
      minZoom={12}
      maxZoom={19}
      isInteractive
      onReady={jest.fn()}
      onRegionChangeComplete={jest.fn()}
      children={null}
      {...props}
    />,
    { wrapper: NavigationContainer },
  );
  return screen.UNSAFE_getByType(MapView).props;
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('a covered bottom edge', () => {
  it("lifts the provider's logo", () => {
    expect(renderMap().mapPadding.bottom).toBe(200);
  });

  it('is removed from the region that the native map receives', () => {
    const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
    const ref = createRef<MapViewHandle>();
    renderMap({ ref });

    ref.current.animateToRegion(REGION, 0);

    expect(animateToRegion).toHaveBeenCalledWith(UNCOVERED_REGION, 0);
  });

  it('is added to the region that the native map reports', () => {
    const onRegionChangeComplete = jest.fn();

    renderMap({ onRegionChangeComplete }).onRegionChangeComplete(UNCOVERED_REGION);

    expect(onRegionChangeComplete).toHaveBeenCalledWith(REGION);
  });
});

describe('zoom limits', () => {
  itOnIos('are camera distances, because zoom levels freeze Apple Maps', () => {
    const { minZoomLevel, cameraZoomRange } = renderMap();

    expect(minZoomLevel).toBeUndefined();
    expect(cameraZoomRange.minCenterCoordinateDistance).toBeCloseTo(445, 0);
    expect(cameraZoomRange.maxCenterCoordinateDistance).toBeCloseTo(57_000, -3);
  });

  itOnAndroid('are zoom levels', () => {
    expect(renderMap()).toMatchObject({ minZoomLevel: 12, maxZoomLevel: 19 });
  });
});

describe('a map press', () => {
  it.each([
    ['ignored', 300, 0],
    ['reported', 1000, 1],
  ])('is %s %d ms after a marker press', (_outcome, delayMs, expectedCallCount) => {
    jest.useFakeTimers();
    const onPress = jest.fn();
    const nativeProps = renderMap({ onPress });

    nativeProps.onMarkerPress();
    jest.advanceTimersByTime(delayMs);
    nativeProps.onPress();

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('a marker image', () => {
  const marker = <map.Marker coordinate={CENTER} image={IMAGE_ASSET} />;

  itOnIos('is a child view', () => {
    render(marker);

    expect(screen.UNSAFE_getByType(Marker).props.image).toBeUndefined();
    expect(screen.UNSAFE_getByType(Image).props.source).toBe(IMAGE_ASSET);
  });

  itOnAndroid('is the native icon', () => {
    render(marker);

    expect(screen.UNSAFE_getByType(Marker).props.image).toBe(IMAGE_ASSET);
  });
});

describe('a line', () => {
  it('is mounted again when its colour changes', () => {
    const lineProps = { coordinates: [CENTER], width: 4, zIndex: 1 };
    render(<map.Polyline {...lineProps} color="red" />);
    const firstInstance = screen.UNSAFE_getByType(Polyline).instance;

    screen.rerender(<map.Polyline {...lineProps} color="grey" />);

    expect(screen.UNSAFE_getByType(Polyline).instance === firstInstance).toBe(false);
  });
});

describe('a map whose screen returns', () => {
  async function selectTab(name) {
    fireEvent.press(screen.getByRole('tab', { name }));
    await flushAsyncWork();
  }

  async function checkIfReplacedOnReturn() {
    const firstInstance = screen.UNSAFE_getByType(MapView).instance;
    await selectTab('Me');
    await selectTab('Map');
    return screen.UNSAFE_getByType(MapView).instance !== firstInstance;
  }

  beforeEach(async () => {
    jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
    await renderApp({ path: 'map' });
  });

  it('is kept if it was ready', async () => {
    await finishMapLoading();

    expect(await checkIfReplacedOnReturn()).toBe(false);
  });

  it('is replaced, on Android only, if it was not ready', async () => {
    expect(await checkIfReplacedOnReturn()).toBe(Platform.OS === 'android');
  });
});

describe('clustering', () => {
  it.each([
    ['joins', 30, 0],
    ['separates', 60, 2],
  ])(
    'with a radius of 44 %s markers %d points apart',
    async (_outcome, gap, expectedMarkerCount) => {
      const degreesPerPoint = 360 / (256 * 2 ** 16.01);
      const { width, height } = Dimensions.get('window');
      renderMap({
        initialRegion: {
          ...CENTER,
          latitudeDelta: height * degreesPerPoint,
          longitudeDelta: width * degreesPerPoint,
        },
        clustering: { radius: 44, renderCluster: () => null },
        children: [0, gap].map((x) => (
          <map.Marker key={x} coordinate={{ latitude: 0, longitude: x * degreesPerPoint }} />
        )),
      });
      await finishMapLoading();

      expect(screen.UNSAFE_queryAllByType(Marker)).toHaveLength(expectedMarkerCount);
    },
  );
});
