import axios, { isAxiosError } from 'axios';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { getServices } from '@services/registry';
import { SECOND_MS } from '@utils/time';
import { useConnectionStore } from './connectionStatus';
import {
  convertAxiosError,
  createConnectionError,
  isServerUnavailable,
} from './errors';
import type { ApiError } from './errors';
import { expireSession, getSession, subscribeToVendorId } from './session';
import type {
  ApiPath,
  HttpMethod,
  RequestBody,
  RequestParameters,
  ResponseBody,
} from './types';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 180 * SECOND_MS;
const PROBE_REQUEST = { method: 'get', url: '/me', timeout: 5 * SECOND_MS };

interface RequestOptions<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> {
  path?: RequestParameters<Method, Path, 'path'>;
  query?: RequestParameters<Method, Path, 'query'>;
  body?: RequestBody<Method, Path>;
  idempotencyKey?: string;
  /** Sends the previous response's ETag and reuses its body on 304. */
  isConditional?: boolean;
  onUploadProgress?: AxiosRequestConfig['onUploadProgress'];
}

export const httpClient = axios.create({
  paramsSerializer: { indexes: null },
  validateStatus: status => (status >= 200 && status < 300) || status === 304,
});

const conditionalResponses = new Map<string, { etag: string; data: unknown }>();
subscribeToVendorId(() => conditionalResponses.clear());

/** Sets `isServerAvailable` from one request that needs the database. */
export function probeServer(): void {
  sendRequest(PROBE_REQUEST).catch(() => {});
}

function updateServerAvailability(
  { method, url }: AxiosRequestConfig,
  error: ApiError,
): void {
  const isProbe = method === PROBE_REQUEST.method && url === PROBE_REQUEST.url;
  if (!isServerUnavailable(error)) {
    useConnectionStore.setState({ isServerAvailable: true });
  } else if (isProbe) {
    useConnectionStore.setState({ isServerAvailable: false });
  } else if (getSession() && useConnectionStore.getState().isServerAvailable) {
    // A timeout or a 5xx can be confined to one endpoint, which is not an outage.
    probeServer();
  }
}

async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
  const session = getSession();
  let response: AxiosResponse;
  try {
    response = await httpClient.request({
      ...config,
      baseURL: getServices().config.apiUrl,
      headers: {
        ...config.headers,
        Authorization: session ? `Bearer ${session.token}` : undefined,
      },
    });
  } catch (error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    const apiError = convertAxiosError(error);
    updateServerAvailability(config, apiError);
    if (session && apiError.status === 401) {
      expireSession(session.token);
    }
    throw apiError;
  }
  useConnectionStore.setState({ isServerAvailable: true });

  // A response for the previous vendor must not reach the next vendor's cache.
  const currentSession = getSession();
  if (
    session &&
    currentSession &&
    session.vendorId !== currentSession.vendorId
  ) {
    throw createConnectionError();
  }
  return response;
}

async function sendConditionalRequest(
  config: AxiosRequestConfig,
): Promise<unknown> {
  const uri = httpClient.getUri(config);
  const previous = conditionalResponses.get(uri);
  const { status, headers, data } = await sendRequest({
    ...config,
    headers: { ...config.headers, 'If-None-Match': previous?.etag },
  });
  if (status === 304) {
    return previous?.data;
  }
  if (headers.etag) {
    conditionalResponses.set(uri, { etag: headers.etag, data });
  }
  return data;
}

/** Calls an operation of the OpenAPI file. Rejects with an `ApiError`. */
export async function callApi<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
>(
  method: Method,
  pathTemplate: Path,
  options: RequestOptions<Method, Path> = {},
): Promise<ResponseBody<Method, Path>> {
  const pathParameters = options.path as Record<string, string | number>;
  const isUpload = (options.body as unknown) instanceof FormData;
  const config: AxiosRequestConfig = {
    method,
    url: pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(pathParameters[name]),
    ),
    params: options.query,
    data: options.body,
    headers: {
      'Idempotency-Key': options.idempotencyKey,
      ...(isUpload && { 'Content-Type': 'multipart/form-data' }),
    },
    timeout: isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    onUploadProgress: options.onUploadProgress,
  };
  const body = options.isConditional
    ? await sendConditionalRequest(config)
    : (await sendRequest(config)).data;
  return body as ResponseBody<Method, Path>;
}
