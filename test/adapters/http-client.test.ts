import axios, { type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';

import { httpClient } from '@/adapters/http-client';
import { ResponseTooLargeError } from '@/types/http';

jest.mock('axios', () => ({ get: jest.fn() }));

const PAGE_URL = 'https://example.com/a';
const OPTIONS = { accept: 'text/html', maxByteCount: 100 };

function mockResponse(byteCount: number): void {
  jest.mocked(axios.get).mockResolvedValue({
    data: new ArrayBuffer(byteCount),
    headers: { 'content-type': 'text/html' },
    request: { responseURL: 'https://example.com/b' },
  });
}

/** The request stays in flight until it is aborted. */
function mockPendingRequest(onStart?: (config: AxiosRequestConfig) => void): void {
  jest.mocked(axios.get).mockImplementation(
    (_, config = {}) =>
      new Promise((_resolve, reject) => {
        config.signal?.addEventListener?.('abort', () => reject(new Error('canceled')));
        onStart?.(config);
      }),
  );
}

afterEach(() => jest.useRealTimers());

describe('httpClient', () => {
  it('requests bytes over XHR, without cookies', async () => {
    mockResponse(2);

    const response = await httpClient.getBytes(PAGE_URL, OPTIONS);

    expect(axios.get).toHaveBeenCalledWith(PAGE_URL, {
      adapter: 'xhr',
      responseType: 'arraybuffer',
      headers: { Accept: 'text/html', 'User-Agent': expect.stringMatching(/^Mozilla\/5\.0 /) },
      timeout: 8000,
      withCredentials: false,
      signal: expect.anything(),
      onDownloadProgress: expect.any(Function),
    });
    expect(response).toEqual({
      finalUrl: 'https://example.com/b',
      contentType: 'text/html',
      bytes: new Uint8Array(2),
    });
  });

  it('aborts after 8 seconds in all', async () => {
    jest.useFakeTimers();
    mockPendingRequest();

    const request = httpClient.getBytes(PAGE_URL, OPTIONS);
    jest.advanceTimersByTime(8000);

    await expect(request).rejects.toThrow('canceled');
  });

  it('aborts with the caller’s signal', async () => {
    mockPendingRequest();
    const controller = new AbortController();

    const request = httpClient.getBytes(PAGE_URL, { ...OPTIONS, signal: controller.signal });
    controller.abort();

    await expect(request).rejects.toThrow('canceled');
  });

  it.each([{ loaded: 101 }, { loaded: 1, total: 101 }])('aborts at progress %j', async (event) => {
    mockPendingRequest((config) => config.onDownloadProgress?.(event as AxiosProgressEvent));

    await expect(httpClient.getBytes(PAGE_URL, OPTIONS)).rejects.toThrow(ResponseTooLargeError);
  });

  it('rejects an oversized body that reported no progress', async () => {
    mockResponse(101);

    await expect(httpClient.getBytes(PAGE_URL, OPTIONS)).rejects.toThrow(ResponseTooLargeError);
  });
});
