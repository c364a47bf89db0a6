import {
  advanceTime,
  fillField,
  flushUpdates,
  pickDateTime,
  pressControl,
  renderApp,
  setAppState,
} from '@cadra/dev/testing/renderApp';
import { sql } from 'drizzle-orm';
import { fireEvent, screen } from 'expo-router/testing-library';
import { progressPhotos } from '@/db/schema';
import { updateSettings } from '@/db/settings';

const mockCamera = { permission: null, requestCount: 0, takePicture: jest.fn() };

jest.mock('expo-camera', () => {
  const { createPermissionHook } = jest.requireActual('expo');
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const getPermission = async () => mockCamera.permission;

  class CameraView extends Component {
    takePictureAsync = () => mockCamera.takePicture(this.props.facing);
    componentDidMount() {
      this.props.onCameraReady();
    }
    render() {
      return <View testID="camera" />;
    }
  }

  return {
    CameraView,
    useCameraPermissions: createPermissionHook({
      getMethod: getPermission,
      requestMethod: () => {
        mockCamera.requestCount += 1;
        return getPermission();
      },
    }),
  };
});

const renderCamera = (prepare) => renderApp({ url: '/photos/new', isPro: true, prepare });
const listPhotos = (database) => database.select().from(progressPhotos).all();
const ignoreLoggedError = () =>
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second += 1) await advanceTime(1_000);
  await flushUpdates();
}

beforeEach(() => {
  mockCamera.permission = { granted: true };
  mockCamera.requestCount = 0;
  mockCamera.takePicture = jest.fn(async (facing) => ({ uri: `file:///cache/${facing}.jpg` }));
});

test('a photo is stored with its date, note and file', async () => {
  const { database, photos } = await renderCamera();
  await pressControl('Take photo');
  await pickDateTime(/^Taken/, '2027-01-09T08:00');
  await fillField('Note', 'Week 4');
  await pressControl('Save photo');
  expect(listPhotos(database)).toMatchObject([
    { takenAt: '2027-01-09T08:00:00+01:00', note: 'Week 4', filePath: photos.listFileNames()[0] },
  ]);
});

test('a photo cannot be dated in the future', async () => {
  await renderCamera();
  await pressControl('Take photo');
  await pickDateTime(/^Taken/, '2027-01-11T23:00');
  await pressControl('Save photo');
  expect(screen.getByText('This can’t be in the future.')).toBeOnTheScreen();
});

test('the front camera can be chosen', async () => {
  await renderCamera();
  await pressControl('Use the front camera');
  await pressControl('Take photo');
  expect(mockCamera.takePicture).toHaveBeenCalledWith('front');
});

describe('with the self-timer running', () => {
  beforeEach(async () => {
    await renderCamera();
    await pressControl('Self-timer, off');
    await pressControl('Take photo');
  });

  test('the photo is taken after three seconds', async () => {
    await advanceSeconds(2);
    expect(mockCamera.takePicture).not.toHaveBeenCalled();
    await advanceSeconds(1);
    expect(mockCamera.takePicture).toHaveBeenCalledTimes(1);
  });

  test('the shutter cancels it', async () => {
    await pressControl('Cancel the self-timer');
    await advanceSeconds(5);
    expect(mockCamera.takePicture).not.toHaveBeenCalled();
  });

  test('leaving the app cancels it', async () => {
    await setAppState('background');
    await setAppState('active');
    await advanceSeconds(5);
    expect(mockCamera.takePicture).not.toHaveBeenCalled();
  });
});

test('a retake deletes the first capture', async () => {
  const { photos } = await renderCamera();
  await pressControl('Take photo');
  await pressControl('Retake');
  expect(photos.discardedCaptureUris).toEqual(['file:///cache/back.jpg']);
});

test('a retake keeps the note', async () => {
  await renderCamera();
  await pressControl('Take photo');
  await fillField('Note', 'Week 4');
  await pressControl('Retake');
  await pressControl('Take photo');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Week 4');
});

test('leaving with an unsaved photo asks first', async () => {
  await renderCamera();
  await pressControl('Take photo');
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('undoing a save removes the row and the file', async () => {
  const { database, photos } = await renderCamera();
  await pressControl('Take photo');
  await pressControl('Save photo');
  await pressControl('Undo');
  expect([listPhotos(database), photos.listFileNames()]).toEqual([[], []]);
});

test.each([
  ['file', ({ photos }) => photos.injectFailure('importCapture')],
  ['row', ({ database }) => database.run(sql`PRAGMA query_only = ON`)],
])('a failed write of the %s leaves no row and no file, and says so', async (_, injectFailure) => {
  ignoreLoggedError();
  const services = await renderCamera();
  await pressControl('Take photo');
  injectFailure(services);
  await pressControl('Save photo');
  expect([listPhotos(services.database), services.photos.listFileNames()]).toEqual([[], []]);
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
});

test('a failed save can be retried with the same capture', async () => {
  ignoreLoggedError();
  const { database, photos } = await renderCamera();
  await pressControl('Take photo');
  photos.injectFailure('importCapture');
  await pressControl('Save photo');
  await pressControl('Save photo');
  expect(listPhotos(database)).toHaveLength(1);
});

test('a failed capture says so', async () => {
  ignoreLoggedError();
  mockCamera.takePicture.mockRejectedValue(new Error('Capture session interrupted'));
  await renderCamera();
  await pressControl('Take photo');
  expect(screen.getByText(/couldn’t be taken/)).toBeOnTheScreen();
});

test('a camera that fails to start says so', async () => {
  ignoreLoggedError();
  await renderCamera();
  fireEvent(screen.getByTestId('camera'), 'mountError', { message: 'Camera is in use' });
  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
});

describe('with the permission denied', () => {
  beforeEach(() => {
    mockCamera.permission = { granted: false, canAskAgain: false };
  });

  test('the screen leads to the system settings', async () => {
    const { callCounts } = await renderCamera();
    await pressControl('Open Settings');
    expect(callCounts.openSystemSettings).toBe(1);
  });

  test('the camera starts on return from allowing it', async () => {
    await renderCamera();
    mockCamera.permission = { granted: true };
    await setAppState('active');
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});

test('the camera is off while the app is locked', async () => {
  const { authenticator } = await renderCamera((database) =>
    updateSettings(database, { lockEnabled: true }),
  );
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  authenticator.promptResult = 'pending';
  await setAppState('background');
  await advanceTime(90_000);
  await setAppState('active');
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('with the lock on, a return from the permission dialog does not request again', async () => {
  await renderCamera((database) => updateSettings(database, { lockEnabled: true }));
  await setAppState('background');
  await setAppState('active');
  expect(mockCamera.requestCount).toBe(1);
});
