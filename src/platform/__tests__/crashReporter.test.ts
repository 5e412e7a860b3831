import Bugsnag from '@bugsnag/expo';

import { crashReporter, startCrashReporter } from '../crashReporter';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), isStarted: jest.fn(), notify: jest.fn() }));

const startBugsnag = Bugsnag.start as jest.Mock;

beforeEach(() => {
  jest.resetAllMocks();
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = 'key';
});

describe('startCrashReporter', () => {
  it('does not start Bugsnag without a key', () => {
    process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = '';

    startCrashReporter();

    expect(startBugsnag).not.toHaveBeenCalled();
  });

  it('sends no sessions and no request or log breadcrumbs', () => {
    startCrashReporter();

    expect(startBugsnag.mock.calls[0][0]).toMatchObject({
      autoTrackSessions: false,
      enabledBreadcrumbTypes: ['error', 'state'],
    });
  });

  it('removes the device and user ids from each event', () => {
    const event = { device: { id: 'device-id', model: 'Phone' }, setUser: jest.fn() };
    startCrashReporter();

    startBugsnag.mock.calls[0][0].onError(event);

    expect(event.device).toEqual({ model: 'Phone' });
    expect(event.setUser).toHaveBeenCalledWith(undefined, undefined, undefined);
  });

  it('does not throw when Bugsnag cannot read the keychain', () => {
    jest.spyOn(console, 'warn').mockImplementation();
    startBugsnag.mockImplementation(() => {
      throw new Error('Keychain is locked');
    });

    expect(startCrashReporter).not.toThrow();
  });
});

describe('reportError', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])('with isStarted %s, notifies Bugsnag %d times', (isStarted, expectedCallCount) => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.mocked(Bugsnag.isStarted).mockReturnValue(isStarted);

    crashReporter.reportError(new Error('Write failed'));

    expect(Bugsnag.notify).toHaveBeenCalledTimes(expectedCallCount);
  });
});
