import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  createAnimatedPropAdapter: (adapter) => adapter,
  useReducedMotion: () => false,
}));

jest.mock('react-native-redash', () => ({ withPause: (animation) => animation }));

// The library's own mock, extended to render the footer.
jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
  class BottomSheet extends libraryMock.default {
    render() {
      const { children, footerComponent: Footer } = this.props;
      return (
        <>
          {children}
          <Footer />
        </>
      );
    }
  }
  return {
    ...libraryMock,
    __esModule: true,
    default: BottomSheet,
    BottomSheetFooter: libraryMock.BottomSheetView,
  };
});

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `printstudio://${path}`,
  getLinkingURL: jest.fn(),
  addEventListener: () => ({ remove: jest.fn() }),
}));

jest.mock('expo-localization', () => {
  const getCalendars = jest.fn();
  return { ...jest.requireActual('expo-localization'), getCalendars, useCalendars: getCalendars };
});

// Does for the real route files what Metro's `require.context` does.
jest.mock('@print-studio/mobile/routeContext', () => {
  const routesDirectory = `${process.cwd()}/apps/mobile/app`;
  const fileNames = jest.requireActual('node:fs').readdirSync(routesDirectory, { recursive: true });
  const routeKeys = fileNames
    .filter((name) => name.endsWith('.tsx'))
    .map((name) => `./${name.replaceAll('\\', '/')}`);
  const requireRoute = (key) => jest.requireActual(`${routesDirectory}/${key}`);
  return { routeContext: Object.assign(requireRoute, { keys: () => routeKeys }) };
});

beforeEach(() => {
  jest
    .requireMock('expo-localization')
    .getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: 2 }]);
});
