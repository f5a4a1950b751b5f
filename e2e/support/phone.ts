import path from 'node:path';

import { expect } from '@playwright/test';
import type { Page, Route, WebSocketRoute } from '@playwright/test';

import type { NotificationTarget } from '@services/types';

import { BUILD_DIRECTORY } from '../../dev/scripts/buildPreview';
import { KEYCHAIN_KEY } from '../../dev/standIns/storageKeys';
import type { StandInRecords, StandInSettings } from '../../dev/standIns/types';
import type { TestVendor } from './api';

// Served by request interception, so the app also starts offline, as on a phone.
export const PREVIEW_URL = 'http://preview.localhost';
// Gives access to the app's localStorage before the app starts.
const BLANK_PAGE_PATH = '/blank';
const SOCKET_IO_EVENT_PREFIX = '42';

/** An exact path such as `/orders`, or a pattern, without the query string. */
type PathMatcher = string | RegExp;
type RemoveInterception = () => Promise<void>;

/** Runs in the page. A request can be held for longer than the app's timeout. */
function disableRequestTimeouts(): void {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
}

/** The app in its own browser context, with controls for the emulated device. */
export class Phone {
  private readonly sockets = new Set<WebSocketRoute>();
  private isDroppingSocketEvents = false;

  private constructor(readonly page: Page, private readonly apiUrl: string) {}

  static async create(page: Page, apiUrl: string): Promise<Phone> {
    const phone = new Phone(page, apiUrl);
    await page.context().grantPermissions(['local-network-access']);
    await page.route(`${PREVIEW_URL}/**`, route => {
      const { pathname } = new URL(route.request().url());
      if (pathname === BLANK_PAGE_PATH) {
        return route.fulfill({ contentType: 'text/html' });
      }
      const file = pathname === '/' ? 'index.html' : decodeURI(pathname);
      return route.fulfill({ path: path.join(BUILD_DIRECTORY, file) });
    });
    await page.routeWebSocket(/\/socket\.io\//, socket =>
      phone.proxySocket(socket),
    );
    await phone.updateSettings({ apiUrl });
    return phone;
  }

  /** Launches the app: signed in as `vendor`, or signed out without one. */
  async open(vendor?: TestVendor): Promise<Page> {
    if (vendor) {
      const session = {
        version: 1,
        token: vendor.token,
        vendorId: vendor.id,
        receivedAt: Date.now(),
      };
      await this.page.goto(PREVIEW_URL + BLANK_PAGE_PATH);
      await this.page.evaluate(
        ([key, secret]) => localStorage.setItem(key, secret),
        [KEYCHAIN_KEY, JSON.stringify(session)],
      );
    }
    await this.page.goto(PREVIEW_URL);
    return this.page;
  }

  /** Launches the app again, keeping its storage. It also works offline. */
  async restart(): Promise<void> {
    await this.setAppState('background');
    await this.page.reload();
  }

  /** Changes the device's settings now and for every later launch. */
  async updateSettings(settings: Partial<StandInSettings>): Promise<void> {
    const applySettings = (changes: Partial<StandInSettings>) => {
      window.initialStandInSettings = {
        ...window.initialStandInSettings,
        ...changes,
      };
      Object.assign(window.standIns?.settings ?? {}, changes);
    };
    await this.page.addInitScript(applySettings, settings);
    await this.page.evaluate(applySettings, settings);
  }

  getRecords(): Promise<StandInRecords> {
    return this.page.evaluate(() => window.standIns.records);
  }

  fireArrival(orderId: string): Promise<void> {
    return this.page.evaluate(id => window.standIns.fireArrival(id), orderId);
  }

  pressNotification(target: NotificationTarget): Promise<void> {
    return this.page.evaluate(
      pressed => window.standIns.pressNotification(pressed),
      target,
    );
  }

  /** Moves the app between foreground and background, as `AppState` sees it. */
  setAppState(appState: 'active' | 'background'): Promise<void> {
    return this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', {
          configurable: true,
          value,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      appState === 'active' ? 'visible' : 'hidden',
    );
  }

  /** Turns the visible time picker to `time`, such as `21:30`. */
  async selectTime(time: string): Promise<void> {
    const [hour, minute] = time.split(':');
    for (const [wheel, name] of Object.entries({
      Hour: hour,
      Minute: minute,
    })) {
      const option = this.page
        .getByRole('listbox', { name: wheel })
        .getByRole('option', { name });
      await option.dispatchEvent('click');
      await expect(option).toHaveAttribute('aria-selected', 'true');
    }
  }

  async goOffline(): Promise<void> {
    await this.page.context().setOffline(true);
    // Offline emulation refuses new sockets but leaves open ones connected.
    await Promise.all([...this.sockets].map(socket => socket.close()));
    this.sockets.clear();
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  /** Discards the server's events from now on, while the socket stays connected. */
  dropSocketEvents(): void {
    this.isDroppingSocketEvents = true;
  }

  /** Leaves matching API requests pending until the returned function is called. */
  async holdRequests(
    method: string,
    pathMatcher: PathMatcher,
  ): Promise<RemoveInterception> {
    await this.page.addInitScript(disableRequestTimeouts);
    await this.page.evaluate(disableRequestTimeouts);
    const heldRoutes: Route[] = [];
    const stopHolding = await this.interceptRequests(
      method,
      pathMatcher,
      route => heldRoutes.push(route),
    );
    return async () => {
      await stopHolding();
      await Promise.all(heldRoutes.map(route => route.fallback()));
    };
  }

  /** Answers matching API requests with 503 until the returned function is called. */
  failRequests(
    method: string,
    pathMatcher: PathMatcher,
  ): Promise<RemoveInterception> {
    return this.interceptRequests(method, pathMatcher, route =>
      route.fulfill({ status: 503, body: 'Service Unavailable' }),
    );
  }

  private async interceptRequests(
    method: string,
    pathMatcher: PathMatcher,
    handleRoute: (route: Route) => unknown,
  ): Promise<RemoveInterception> {
    let isActive = true;
    await this.page.route(
      ({ origin, pathname }) =>
        origin === this.apiUrl &&
        (typeof pathMatcher === 'string'
          ? pathname === pathMatcher
          : pathMatcher.test(pathname)),
      route =>
        isActive && route.request().method() === method
          ? handleRoute(route)
          : route.fallback(),
    );
    return async () => {
      isActive = false;
    };
  }

  private proxySocket(socket: WebSocketRoute): void {
    const server = socket.connectToServer();
    this.sockets.add(socket).add(server);
    server.onMessage(message => {
      const isEvent = String(message).startsWith(SOCKET_IO_EVENT_PREFIX);
      if (!(isEvent && this.isDroppingSocketEvents)) {
        socket.send(message);
      }
    });
  }
}
