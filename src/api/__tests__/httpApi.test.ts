import { buildRunUpload } from '../../../dev/testing/runUploads';
import { createHttpApi } from '../httpApi';

const { FetchError } = jest.requireActual('expo/src/winter/fetch/FetchErrors');

const transport = { fetch: jest.fn(), openWebSocket: jest.fn() };
const credentials = { getToken: jest.fn(), invalidateToken: jest.fn() };
const api = createHttpApi({ apiUrl: 'https://api.example.com', transport }, credentials);

function setResponse(status: number, body: string) {
  transport.fetch.mockResolvedValue(new Response(body, { status }));
}

beforeEach(() => {
  transport.fetch.mockReset();
  credentials.invalidateToken.mockReset();
  credentials.getToken.mockResolvedValue('token-1');
  setResponse(200, '{}');
});

describe('requests', () => {
  it('sends the bearer token', async () => {
    await api.getProfile();

    expect(transport.fetch.mock.lastCall[1].headers.get('Authorization')).toBe('Bearer token-1');
  });

  it('sends no token with a city lookup', async () => {
    await api.getCity({ lat: 46, lng: 10 });

    expect(transport.fetch.mock.lastCall[1].headers.has('Authorization')).toBe(false);
  });

  it('sends nothing for a call that needs a token while signed out', async () => {
    credentials.getToken.mockResolvedValue(null);

    await expect(api.getFeed()).rejects.toMatchObject({ code: 'unauthorized' });

    expect(transport.fetch).not.toHaveBeenCalled();
  });

  it.each(['getCity', 'listSpots'] as const)('rounds the coordinates of %s', async (callName) => {
    await api[callName]({ lat: 46.47512, lng: -10.37249 });

    expect(transport.fetch.mock.lastCall[0]).toMatch(/\?lat=46.48&lng=-10.37$/);
  });
});

describe('failures', () => {
  it('invalidates the token after a 401', async () => {
    setResponse(401, JSON.stringify({ code: 'unauthorized', message: 'Sign in.' }));

    await expect(api.getFeed()).rejects.toMatchObject({ code: 'unauthorized' });

    expect(credentials.invalidateToken).toHaveBeenCalledWith('token-1');
  });

  it('rejects with the code and message of a 403', async () => {
    const error = { code: 'forbidden', message: 'Not your run.' };
    setResponse(403, JSON.stringify(error));

    await expect(api.deleteRun('id')).rejects.toMatchObject(error);
  });

  it('classifies the error page of a proxy as invalid_response', async () => {
    setResponse(502, '<html>Bad Gateway</html>');

    await expect(api.getFeed()).rejects.toMatchObject({ code: 'invalid_response' });
  });

  it.each([new TypeError('Network request failed'), new FetchError('Could not connect')])(
    'classifies "%s" as unreachable',
    async (error) => {
      transport.fetch.mockRejectedValue(error);

      await expect(api.getFeed()).rejects.toMatchObject({ code: 'unreachable' });
    },
  );

  it("classifies a captive portal's page as an invalid response", async () => {
    setResponse(200, '<html>Sign in to the Wi-Fi</html>');

    await expect(api.getFeed()).rejects.toMatchObject({ code: 'invalid_response' });
  });

  it('does not classify an encoding error as unreachable', async () => {
    const error = new Error('Unsupported FormDataPart implementation');
    transport.fetch.mockRejectedValue(error);

    await expect(api.uploadRun(buildRunUpload())).rejects.toBe(error);
  });

  it('aborts a request after 15 s', async () => {
    jest.useFakeTimers();
    transport.fetch.mockImplementation(
      (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
    const handleError = jest.fn();
    api.getFeed().catch(handleError);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
    expect(transport.fetch.mock.lastCall[1].signal.aborted).toBe(true);
  });

  it('times out when the body never completes', async () => {
    jest.useFakeTimers();
    const response = new Response('{}');
    jest.spyOn(response, 'text').mockReturnValue(new Promise(() => undefined));
    transport.fetch.mockResolvedValue(response);
    const errorCode = api.getFeed().catch((error) => error.code);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await errorCode).toBe('timeout');
  });
});
