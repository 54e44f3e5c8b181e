const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// The user's own sign-out closes the socket before its response arrives, and is no expiry.
const SIGN_OUT_GRACE_PERIOD_MS = 3000;

/** Exponential backoff. The jitter spreads out the clients of a restarted server. */
function calculateRetryDelay(failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps the server's event socket connected until the returned function is called. */
export function connectEventSocket({ openSocket, apiUrl, token, onEvent, onUnauthorized }) {
  let socket;
  let timeoutId;
  let failureCount = 0;

  function handleMessage({ data }) {
    failureCount = 0;
    onEvent(JSON.parse(data));
  }

  function handleClose({ code }) {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      timeoutId = setTimeout(onUnauthorized, SIGN_OUT_GRACE_PERIOD_MS);
    } else {
      timeoutId = setTimeout(openConnection, calculateRetryDelay(failureCount));
      failureCount += 1;
    }
  }

  function openConnection() {
    socket = openSocket(apiUrl.replace(/^http/, 'ws').replace(/\/?$/, '/events'));
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  openConnection();
  return () => {
    clearTimeout(timeoutId);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  };
}
