// Import this first, so that the screens get these libraries.
export const mockDeleted = [];
export const mockLeftByPicker = '0F8FAD5B-D9CB-469F-A165-70867728950E.heic';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('crypto').randomUUID() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: async () => 'file:///cache/card.jpg',
  releaseCapture: (uri) => mockDeleted.push(uri),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-file-system', () => {
  function Entry(...parts) {
    const uri = parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
    return { uri, create() {}, delete: () => mockDeleted.push(uri) };
  }
  Entry.downloadFileAsync = jest.fn(async (_, file) => file);
  const list = () =>
    [mockLeftByPicker, 'font.ttf'].map((name) => ({ ...Entry(cache, name), name }));
  const cache = { uri: 'file:///cache/', list };
  return { File: Entry, Directory: Entry, Paths: { cache } };
});
