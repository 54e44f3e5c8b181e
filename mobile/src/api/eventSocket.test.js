import { connectEventSocket } from './eventSocket';

function connectFakeSocket() {
  const sockets = [];
  const openSocket = (url) => sockets[sockets.push({ url, send: jest.fn(), close: jest.fn() }) - 1];
  const onUnauthorized = jest.fn();
  const disconnect = connectEventSocket({
    openSocket,
    apiUrl: 'https://api.example.com',
    token: 'secret',
    onEvent: jest.fn(),
    onUnauthorized,
  });
  return { sockets, onUnauthorized, disconnect };
}

function measureRetryDelay(sockets) {
  const startTime = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

let randomSpy;
beforeEach(() => {
  randomSpy = jest.spyOn(Math, 'random');
});
afterEach(() => randomSpy.mockRestore());

it('sends the token in the first message, not in the URL', () => {
  const [socket] = connectFakeSocket().sockets;

  socket.onopen();

  expect(socket.url).toBe('wss://api.example.com/events');
  expect(socket.send).toHaveBeenCalledWith('{"token":"secret"}');
});

it.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [0.5, [750, 1500, 3000, 6000, 12_000, 22_500, 22_500]],
])('backs off up to a limit with a jitter of %d', (jitter, expectedDelays) => {
  randomSpy.mockReturnValue(jitter);
  const { sockets } = connectFakeSocket();

  expect(expectedDelays.map(() => measureRetryDelay(sockets))).toEqual(expectedDelays);
});

it('resets the backoff once connected', () => {
  randomSpy.mockReturnValue(0);
  const { sockets } = connectFakeSocket();
  measureRetryDelay(sockets);

  sockets.at(-1).onmessage({ data: '{"type":"connected"}' });

  expect(measureRetryDelay(sockets)).toBe(500);
});

it('stops reconnecting when the session is revoked', () => {
  const { sockets, onUnauthorized } = connectFakeSocket();

  sockets[0].onclose({ code: 4401 });
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it.each([1006, 4401])('does nothing more after close code %d and a disconnect', (code) => {
  const { sockets, onUnauthorized, disconnect } = connectFakeSocket();
  sockets[0].onclose({ code });

  disconnect();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
  expect(onUnauthorized).not.toHaveBeenCalled();
});
