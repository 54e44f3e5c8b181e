import { API_URL } from './addresses';

/** Runs in the browser. Stores `session` once, as a sign-in would, so that a reload keeps changes. */
function initializeBrowser({ apiUrl, session }) {
  window.MATEADA_API_URL = apiUrl;
  if (!session || localStorage.length > 0) return;
  const auth = { token: null, account: session.user, hasLeftWelcome: true, generation: 0 };
  localStorage.setItem('sessionToken', session.token);
  localStorage.setItem(
    'persist:mateada',
    JSON.stringify({ auth: JSON.stringify(auth), _persist: '{"version":1}' }),
  );
}

/** Drives the app by role and label. Screens below the top one stay in the DOM, hidden. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /** Starts the app at a deep link, signed in if `session` is given. */
  async openPath(path, session) {
    await this.page.addInitScript(initializeBrowser, { apiUrl: API_URL, session });
    await this.page.goto(path);
  }

  openVariant(variant, session) {
    return this.openPath(`/brands/${variant.brand.id}?variantId=${variant.id}`, session);
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  pressButton(name) {
    return this.getByRole('button', name).first().click();
  }

  /** Presses a button, then the button of the same name in its confirmation. */
  async pressAndConfirm(name) {
    await this.pressButton(name);
    await this.getByRole('dialog', /\?$/).getByRole('button', { name, exact: true }).click();
  }

  selectOption(name) {
    return this.getByRole('radio', name).click();
  }

  selectTab(name) {
    return this.getByRole('tab', name).click();
  }

  fillField(label, text) {
    return this.getByRole('textbox', label).or(this.getByRole('searchbox', label)).fill(text);
  }
}
