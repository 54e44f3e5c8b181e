import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '../src/api/client';

/** Answers the app's HTTP requests. A request without a handler gets a 404. */
export const mockApi = new MockAdapter(httpClient);

export function mockList(url, items) {
  mockApi.onGet(url).reply(200, { items, nextCursor: null });
}

export function getRequests(method, url) {
  return mockApi.history[method].filter((request) => request.url === url);
}

export function getRequestBodies(method, url) {
  return getRequests(method, url).map((request) => JSON.parse(request.data));
}
