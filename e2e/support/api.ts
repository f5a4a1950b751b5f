import { randomUUID } from 'node:crypto';

import type { components } from '@api/schema';

const VENDOR_PASSWORD = 'correct horse battery';

type RequestHeaders = Record<string, string>;

/** A JSON client. Its methods resolve to the body and reject on a non-2xx status. */
export class ApiClient {
  constructor(
    readonly url: string,
    private readonly headers: RequestHeaders = {},
  ) {}

  get(path: string) {
    return this.requestJson('GET', path);
  }

  post(path: string, body: object = {}) {
    return this.requestJson('POST', path, body);
  }

  put(path: string, body: object) {
    return this.requestJson('PUT', path, body);
  }

  patch(path: string, body: object) {
    return this.requestJson('PATCH', path, body);
  }

  delete(path: string, body?: object) {
    return this.requestJson('DELETE', path, body);
  }

  /** Resolves to the response, whatever its status. */
  request(method: string, path: string, body?: object): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(this.url + path, {
      method,
      headers: {
        'Idempotency-Key': randomUUID(),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...this.headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  protected async requestJson(method: string, path: string, body?: object) {
    const response = await this.request(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }
}

export type TestVendor = components['schemas']['Vendor'] & {
  password: string;
  token: string;
  /** Sends this vendor's bearer token. */
  api: ApiClient;
};

export interface Mail {
  subject: string;
  body: string;
}

/** The development routes. */
export class DevApi extends ApiClient {
  /** Creates an approved Leeds vendor with active payouts, unless overridden. */
  async createVendor(overrides: object = {}): Promise<TestVendor> {
    const credentials = {
      email: `kitchen-${randomUUID().slice(0, 8)}@example.com`,
      password: VENDOR_PASSWORD,
      ...overrides,
    };
    const { token, vendor } = await this.post('/dev/vendors', {
      businessName: 'Dill & Bay',
      city: 'Leeds',
      lat: 53.7967,
      lng: -1.5475,
      ...credentials,
    });
    const api = new ApiClient(this.url, { Authorization: `Bearer ${token}` });
    return { ...vendor, password: credentials.password, token, api };
  }

  /** Sets the business clock to the ISO 8601 time `now`, from which it runs on. */
  async setClock(now: string): Promise<void> {
    await this.post('/dev/clock', { now });
  }

  async runJobs(): Promise<void> {
    await this.post('/dev/jobs/run');
  }

  /** Returns the mail sent to `address`, newest first. */
  async getMail(address: string): Promise<Mail[]> {
    const query = new URLSearchParams({ to: address });
    return (await this.get(`/dev/mail?${query}`)).items;
  }
}
