import { AppState, View, type AppStateStatus } from 'react-native';

// Stands in for the native layout and lifecycle, which Jest does not have.

const mockWindow = { x: 0, y: 0, width: 390, height: 844 };
const mockRow = { ...mockWindow, height: 60 };

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
}));

// FlashList renders the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => mockWindow,
  measureFirstChildLayout: () => mockWindow,
  measureItemLayout: () => mockRow,
}));

const appStateListeners = new Set<(state: AppStateStatus) => void>();

export function emitAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  // The dropdown opens only after it has measured itself.
  jest
    .mocked(View.prototype.measureInWindow)
    .mockImplementation((callback) =>
      callback(mockRow.x, mockRow.y, mockRow.width, mockRow.height),
    );
});
