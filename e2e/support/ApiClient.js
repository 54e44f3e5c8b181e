import { randomUUID } from 'node:crypto';

import { API_URL } from './addresses';

export const DEMO_PASSWORD = 'mateada-demo';

/** Sets up test data through the API. A `session` is the `{token, user}` of a sign-in. */
export class ApiClient {
  constructor(request) {
    this.request = request;
  }

  async sendRequest(method, path, { session, ...options } = {}) {
    const headers = session ? { Authorization: `Bearer ${session.token}` } : {};
    const response = await this.request.fetch(API_URL + path, {
      method,
      headers,
      failOnStatusCode: true,
      ...options,
    });
    return response.status() === 204 ? null : response.json();
  }

  createUser(displayName = 'Ana Prueba', { isModerator = false } = {}) {
    return this.sendRequest('POST', '/e2e/users', { data: { displayName, isModerator } });
  }

  logInDemoUser(email = 'lucia@example.com') {
    return this.sendRequest('POST', '/auth/login', { data: { email, password: DEMO_PASSWORD } });
  }

  async findVariant(brandName, variantName) {
    const { items } = await this.sendRequest('GET', '/brands', { params: { query: brandName } });
    return items.flatMap((brand) => brand.variants).find((variant) => variant.name === variantName);
  }

  async findUnreviewedVariant() {
    const { items } = await this.sendRequest('GET', '/brands', { params: { limit: 100 } });
    return items.flatMap((brand) => brand.variants).find((variant) => variant.reviewCount === 0);
  }

  async createReview(session, variant, overrides) {
    const ratings = { overall: 4, smoothness: 3, bitterness: 3, intensity: 3, value: 3 };
    const data = { variantId: variant.id, ...ratings, ...overrides };
    return (await this.sendRequest('POST', '/reviews', { session, data })).post;
  }

  async createCheckin(session, variant, overrides) {
    const consumedAt = new Date().toISOString();
    const data = {
      id: randomUUID(),
      variantId: variant.id,
      consumedAt,
      audience: 'followers',
      ...overrides,
    };
    return (await this.sendRequest('POST', '/checkins', { session, data })).post;
  }
}
