import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MapTiles } from '../../src/platform/native/map/MapTiles';
import { COLORS } from '../../src/theme/colors';

const mockAnimateToRegion = jest.fn();
const mockRedraw = jest.fn();
const mockHasMapsApiKey = jest.fn();
let mockTheme;

jest.mock('../../src/context/ThemeContext', () => ({
  useTheme: () => mockTheme,
}));
jest.mock('../../src/platform/specs/NativeDeviceStatusAndroid', () => ({
  hasMapsApiKey: () => mockHasMapsApiKey(),
}));
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: class extends Component {
      animateToRegion = mockAnimateToRegion;
      render() {
        return <View testID="map" {...this.props} />;
      }
    },
    Circle: props => <View testID="circle" {...props} />,
    Marker: class extends Component {
      redraw = mockRedraw;
      render() {
        return <View testID="marker" {...this.props} />;
      }
    },
  };
});

const CIRCLE = { lat: 51.5, lon: -0.1, radiusM: 1000 };
const COORDINATE = { latitude: 1, longitude: 2 };

let props;

function setScheme(scheme) {
  mockTheme = { scheme, colors: COLORS[scheme] };
}

function renderMap(os, overrides = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  props = { ...props, ...overrides };
  render(<MapTiles {...props} />);
  act(() =>
    screen
      .getByTestId('map-tiles')
      .props.onLayout({ nativeEvent: { layout: { height: 800 } } })
  );
}

function updateMap(overrides = {}) {
  props = { ...props, ...overrides };
  screen.rerender(<MapTiles {...props} />);
}

function emitMapEvent(eventName, nativeEvent = {}) {
  fireEvent(screen.getByTestId('map'), eventName, { nativeEvent });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockAnimateToRegion.mockClear();
  mockRedraw.mockClear();
  mockHasMapsApiKey.mockReturnValue(true);
  setScheme('light');
  props = {
    viewport: CIRCLE,
    topInset: 100,
    bottomInset: 50,
    position: null,
    isPositionStale: false,
    destination: null,
    onPress: jest.fn(),
    onLoad: jest.fn(),
    onError: jest.fn(),
  };
});

describe('loading', () => {
  it('mounts no map and reports an error without an Android key', () => {
    mockHasMapsApiKey.mockReturnValue(false);
    renderMap('android');
    expect(screen.queryByTestId('map')).toBeNull();
    expect(props.onError).toHaveBeenCalledTimes(1);
  });

  it('mounts no map before it has a size', () => {
    render(<MapTiles {...props} />);
    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('waits for the tiles on Android', () => {
    renderMap('android');
    emitMapEvent('mapReady');
    expect(props.onLoad).not.toHaveBeenCalled();
    emitMapEvent('mapLoaded');
    expect(props.onLoad).toHaveBeenCalledTimes(1);
  });

  it('waits only for the map on iOS', () => {
    renderMap('ios');
    emitMapEvent('mapReady');
    expect(props.onLoad).toHaveBeenCalledTimes(1);
  });
});

describe('taps', () => {
  it('reports a point without a name', () => {
    renderMap('ios');
    emitMapEvent('press', { coordinate: COORDINATE });
    expect(props.onPress).toHaveBeenCalledWith({ lat: 1, lon: 2 }, null);
  });

  it("reports a station's name on one line", () => {
    renderMap('android');
    emitMapEvent('poiClick', { coordinate: COORDINATE, name: 'Bank\nStation' });
    expect(props.onPress).toHaveBeenCalledWith(
      { lat: 1, lon: 2 },
      'Bank Station'
    );
  });

  it('ignores a tap on a marker', () => {
    renderMap('ios');
    emitMapEvent('press', { coordinate: COORDINATE, action: 'marker-press' });
    expect(props.onPress).not.toHaveBeenCalled();
  });

  it('ignores all gestures without onPress', () => {
    renderMap('android', { onPress: undefined });
    expect(screen.getByTestId('map-tiles')).toHaveProp('pointerEvents', 'none');
  });
});

describe('the camera', () => {
  function renderReadyMap() {
    renderMap('android');
    emitMapEvent('mapReady');
    jest.runOnlyPendingTimers();
    mockAnimateToRegion.mockClear();
  }

  it('does not move before the map is ready', () => {
    renderMap('android');
    jest.runOnlyPendingTimers();
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('moves to a new viewport', () => {
    renderReadyMap();
    updateMap({ viewport: { ...CIRCLE, lat: 40 } });
    jest.runOnlyPendingTimers();
    expect(mockAnimateToRegion.mock.calls).toMatchObject([
      [{ latitude: 40 }, 400],
    ]);
  });

  it('moves one frame after a new inset becomes padding', () => {
    renderReadyMap();
    updateMap({ bottomInset: 400 });
    expect(screen.getByTestId('map').props.mapPadding.bottom).toBe(400);
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
    jest.runOnlyPendingTimers();
    expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
  });

  it('moves to the pin again when Android recreates the map', () => {
    renderReadyMap();
    updateMap({ destination: CIRCLE });

    emitMapEvent('mapReady');
    jest.runOnlyPendingTimers();

    expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
  });

  it('stays still when Android recreates a map that has no pin', () => {
    renderReadyMap();

    emitMapEvent('mapReady');
    jest.runOnlyPendingTimers();

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('stays still when only the position changes', () => {
    renderReadyMap();
    updateMap({ position: { lat: 51, lon: 0 } });
    jest.runOnlyPendingTimers();
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });
});

describe('appearance', () => {
  it.each([
    ['android', false],
    ['ios', true],
  ])('on %s applies a new scheme with isSameMap=%s', (os, isSameMap) => {
    renderMap(os);
    const lightMap = screen.getByTestId('map');
    setScheme('dark');
    updateMap();
    const darkMap = screen.getByTestId('map');
    expect(darkMap).toHaveProp('userInterfaceStyle', 'dark');
    expect(darkMap === lightMap).toBe(isSameMap);
  });

  it.each(['liteMode', 'showsUserLocation'])('omits %s', propName => {
    renderMap('android');
    expect(screen.getByTestId('map')).not.toHaveProp(propName);
  });

  it('draws the alert circle', () => {
    renderMap('ios', { destination: CIRCLE });
    expect(screen.getByTestId('circle')).toHaveProp('radius', 1000);
  });

  it("puts the pin's tip on the stop", () => {
    renderMap('ios', { destination: CIRCLE });
    expect(screen.getByTestId('marker').props).toMatchObject({
      coordinate: { latitude: 51.5, longitude: -0.1 },
      anchor: { x: 0.5, y: 1 },
      centerOffset: { x: 0, y: -23 },
    });
  });

  it("redraws the pin's bitmap after its animation on Android", () => {
    renderMap('android', { destination: CIRCLE });
    act(() => jest.advanceTimersByTime(500));
    expect(mockRedraw).toHaveBeenCalledTimes(1);
  });

  it('recreates the position marker when it becomes stale', () => {
    renderMap('android', { position: { lat: 51, lon: 0 } });
    const liveMarker = screen.getByTestId('marker');
    updateMap({ isPositionStale: true });
    expect(screen.getByTestId('marker') === liveMarker).toBe(false);
  });
});
