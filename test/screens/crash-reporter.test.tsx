import { beforeEach, expect, it, jest } from '@jest/globals';

import { createCrashReporter } from '@/services/crash-reporter';

const API_KEY = '0'.repeat(32);
const INVOICE_CONTENT = '25332000000000001234';

const mockSendEvent = jest.fn();
jest.mock('@bugsnag/delivery-expo', () => () => ({ sendEvent: mockSendEvent }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: () => undefined }));

function getSentEvent() {
  return JSON.parse(JSON.stringify(mockSendEvent.mock.calls[0][0])).events[0];
}

beforeEach(() => {
  jest.spyOn(console, 'debug').mockImplementation(() => undefined);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

it('a report identifies the user by ID only', () => {
  const reporter = createCrashReporter(API_KEY);
  reporter.setUser('user-1');
  reporter.reportError(new Error('Failed'));
  expect(getSentEvent().user).toEqual({ id: 'user-1' });
});

it('a report sent while signed out has no user ID or device ID', () => {
  createCrashReporter(API_KEY).reportError(new Error('Failed'));
  const { user, device } = getSentEvent();
  expect([user.id, device.id]).toEqual([undefined, undefined]);
});

it.each([
  ['the message', new Error(INVOICE_CONTENT)],
  ['a cause', new Error('Failed', { cause: new Error(INVOICE_CONTENT) })],
  ['a cause that is not an Error', new Error('Failed', { cause: { number: INVOICE_CONTENT } })],
  ['a thrown object', { number: INVOICE_CONTENT }],
])('invoice content in %s is not sent', (_description, error) => {
  createCrashReporter(API_KEY).reportError(error);
  expect(JSON.stringify(getSentEvent())).not.toContain(INVOICE_CONTENT);
});

it('a report has no breadcrumbs, which would hold URLs and console output', () => {
  const reporter = createCrashReporter(API_KEY);
  console.warn(INVOICE_CONTENT);
  reporter.reportError(new Error('Failed'));
  expect(getSentEvent().breadcrumbs).toEqual([]);
});

it('nothing is sent without an API key', () => {
  createCrashReporter(undefined).reportError(new Error('Failed'));
  expect(mockSendEvent).not.toHaveBeenCalled();
});
