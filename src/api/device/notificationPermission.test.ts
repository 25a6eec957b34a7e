import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { createDeviceNotificationPermission } from './notificationPermission';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

function mockResponse(response: { status: string; granted: boolean; canAskAgain: boolean }) {
  (getPermissionsAsync as jest.Mock).mockResolvedValue(response);
  (requestPermissionsAsync as jest.Mock).mockResolvedValue(response);
}

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('reports %s for %j before any prompt', async (expectedStatus, response) => {
  mockResponse(response);

  expect(await createDeviceNotificationPermission().getStatus()).toBe(expectedStatus);
});

test('reports denied after a refused prompt that Android would show again', async () => {
  mockResponse({ status: 'denied', granted: false, canAskAgain: true });
  const permission = createDeviceNotificationPermission();

  await permission.request();

  expect(await permission.getStatus()).toBe('denied');
});
