import { createApi } from '@fuel-station/core/sync/api.js';
import axios from 'axios';

/** The server's routes, at whatever address `getServerUrl` gives when a call is made. */
export const apiAt = (getServerUrl) =>
  createApi(async ({ method, path, query, headers, body, timeoutMs }) => {
    const { status, data } = await axios.request({
      baseURL: getServerUrl(),
      url: path,
      allowAbsoluteUrls: false,
      method,
      params: query,
      headers,
      // axios sends the whole buffer behind a view of bytes, so it gets a copy of just those.
      data: body instanceof Uint8Array ? body.slice() : body,
      timeout: timeoutMs,
      validateStatus: null,
    });
    return { status, body: data };
  });
