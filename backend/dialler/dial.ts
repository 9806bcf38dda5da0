import { Agent as HttpAgent } from 'node:http';
import { Agent as HttpsAgent } from 'node:https';

import axios, { isAxiosError, type AxiosResponse } from 'axios';

import { MEGABYTE } from '@/constants/limits';
import { SECOND } from '@/constants/time';
import { AppError } from '@/domain/app-error';

import { allowedAddresses, type AddressPolicy } from './address-policy';
import { connectionError } from './connection-error';

export interface DialRequest {
  url: string;
  maxBytes: number;
  method?: string;
  /** Names in lower case. */
  headers?: Record<string, string>;
  body?: string;
  timeoutMs?: number;
}

export interface DialResponse {
  status: number;
  headers: Record<string, string | undefined>;
  body: Buffer;
  /** Where the redirects ended. */
  url: string;
  /** Where permanent redirects alone led: the address to use next time. */
  permanentUrl: string;
}

const MAX_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];
const PERMANENT_REDIRECTS = [301, 308];

/** Fetches an address that a user supplied. Any status is returned; all else throws an AppError. */
export async function dial(policy: AddressPolicy, request: DialRequest): Promise<DialResponse> {
  const deadline = AbortSignal.timeout(request.timeoutMs ?? 20 * SECOND);
  const headers = { 'user-agent': 'Dayward/1.0', ...request.headers } as Record<string, string>;
  let url = webAddress(request.url);
  let permanentUrl = url;

  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    const response = await send(policy, url, { ...request, headers }, deadline);
    const location: unknown = response.headers.location;
    if (!REDIRECTS.includes(response.status) || typeof location !== 'string') {
      return {
        status: response.status,
        headers: Object.fromEntries(
          Object.entries(response.headers).map(([name, value]) => [name, String(value)]),
        ),
        body: response.data,
        url: url.href,
        permanentUrl: permanentUrl.href,
      };
    }
    const next = webAddress(location, url);
    if (next.origin !== url.origin) delete headers.authorization;
    if (permanentUrl === url && PERMANENT_REDIRECTS.includes(response.status)) permanentUrl = next;
    url = next;
  }
  throw new AppError('errors.dial.tooManyRedirects');
}

function webAddress(address: string, base?: URL): URL {
  const url = URL.canParse(address, base) ? new URL(address, base) : null;
  if (!url || !/^https?:$/.test(url.protocol)) throw new AppError('errors.dial.badAddress');
  return url;
}

async function send(
  policy: AddressPolicy,
  url: URL,
  request: DialRequest,
  signal: AbortSignal,
): Promise<AxiosResponse<Buffer>> {
  const addresses = await allowedAddresses(policy, url.hostname);
  try {
    return await axios.request<Buffer>({
      url: url.href,
      method: request.method,
      headers: request.headers,
      data: request.body,
      signal,
      lookup: (_host, _options, done) =>
        done(
          null,
          addresses.map(({ address }) => address),
        ),
      // Agents of its own, so that no socket opened under another policy is reused.
      httpAgent: new HttpAgent(),
      httpsAgent: new HttpsAgent({ ca: policy.certificateAuthorities }),
      proxy: false,
      maxRedirects: 0,
      maxContentLength: request.maxBytes,
      responseType: 'arraybuffer',
      validateStatus: null,
    });
  } catch (error) {
    if (isAxiosError(error) && error.message.includes('maxContentLength')) {
      throw new AppError('errors.dial.tooLarge', {
        megabytes: Math.round(request.maxBytes / MEGABYTE),
      });
    }
    throw connectionError(error);
  }
}
