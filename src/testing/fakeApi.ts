import { AxiosError } from 'axios';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { ApiPath, HttpMethod, ResponseBody, Schemas } from '@api/types';

interface RecordedRequest {
  method: string;
  url: string;
  query: unknown;
  body: unknown;
  headers: Record<string, unknown>;
}

interface FakeResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type Resolver<Result> = (request: RecordedRequest) => Result | Promise<Result>;

interface Route {
  method: HttpMethod;
  pathTemplate: string;
  resolve: Resolver<FakeResponse>;
}

let routes: Route[] = [];
let requests: RecordedRequest[] = [];
let isReachable = true;

function matchesRoute(
  request: RecordedRequest,
  method: HttpMethod,
  pathTemplate: string,
): boolean {
  const pattern = new RegExp(`^${pathTemplate.replace(/\{\w+\}/g, '[^/]+')}$`);
  return request.method === method && pattern.test(request.url);
}

/** The axios adapter. A request without a route receives a 404. */
export async function handleRequest(
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  if (!isReachable) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const request: RecordedRequest = {
    method: config.method ?? 'get',
    url: config.url ?? '',
    query: config.params,
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers.toJSON(),
  };
  requests.push(request);

  const route = routes.find(({ method, pathTemplate }) =>
    matchesRoute(request, method, pathTemplate),
  );
  const {
    status,
    data,
    headers = {},
  } = (await route?.resolve(request)) ?? {
    status: 404,
    data: { message: `No fake route for ${request.method} ${request.url}` },
  };
  const response = { status, statusText: '', data, headers, config };
  if (!config.validateStatus?.(status)) {
    throw new AxiosError(`status=${status}`, undefined, config, null, response);
  }
  return response;
}

/** Responses at the HTTP boundary. The latest one set for a route applies. */
export const fakeApi = {
  respond<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    pathTemplate: Path,
    body?: ResponseBody<Method, Path> | Resolver<ResponseBody<Method, Path>>,
  ): void {
    fakeApi.respondRaw(method, pathTemplate, async request => ({
      status: 200,
      data: body instanceof Function ? await body(request) : body,
    }));
  },

  reject<Method extends HttpMethod>(
    method: Method,
    pathTemplate: ApiPath<Method>,
    status: number,
    error: Partial<Schemas['Error']> = {},
  ): void {
    fakeApi.respondRaw(method, pathTemplate, () => ({ status, data: error }));
  },

  respondRaw(
    method: HttpMethod,
    pathTemplate: string,
    resolve: Resolver<FakeResponse>,
  ): void {
    routes.unshift({ method, pathTemplate, resolve });
  },

  /** While false, every request fails as it does with no connection. */
  setReachable(value: boolean): void {
    isReachable = value;
  },

  getRequests<Method extends HttpMethod>(
    method: Method,
    pathTemplate: ApiPath<Method>,
  ): RecordedRequest[] {
    return requests.filter(request =>
      matchesRoute(request, method, pathTemplate),
    );
  },

  reset(): void {
    routes = [];
    requests = [];
    isReachable = true;
  },
};
