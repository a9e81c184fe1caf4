import { AxiosError } from 'axios';

export const SERVER_TIME = '2027-01-12T15:14:00Z';

class Failure {
  constructor(status, code) {
    Object.assign(this, { status, code });
  }
}

/** A route value that produces an error response. */
export const createErrorResponse = (status, code) => new Failure(status, code);

/** A route value that fails without a response. */
export const NETWORK_FAILURE = new Failure();

/**
 * Returns an axios adapter that serves `routes`, and the requests that it received.
 * Keys are "METHOD /path". A value is a response body, or a function of the request that returns one.
 */
export function createApiStub(routes) {
  const requests = [];

  async function adapter(config) {
    const url = new URL(config.url);
    const request = {
      route: `${config.method.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    requests.push(request);

    const handler =
      request.route in routes ? routes[request.route] : createErrorResponse(404, 'not_found');
    const result = typeof handler === 'function' ? await handler(request) : handler;
    const response = {
      status: 200,
      data: result,
      headers: { 'x-server-time': SERVER_TIME },
      config,
    };
    if (result === NETWORK_FAILURE) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (result instanceof Failure) {
      const { status, code } = result;
      throw new AxiosError(code, undefined, config, null, {
        ...response,
        status,
        data: { code, message: code },
      });
    }
    return response;
  }

  return { adapter, requests, routes };
}
