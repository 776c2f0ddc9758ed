/** Lets a request that the capture sheet starts be completed by the queue. */
export function createRequestCache<Result>(
  sendRequest: (url: string, signal?: AbortSignal) => Promise<Result>,
) {
  const requests = new Map<string, Promise<Result>>();

  /** Starts a request for `takeRequest` to find. Aborting `signal` cancels it unless it was taken. */
  function prefetchUrl(url: string, signal: AbortSignal): Promise<Result> {
    const controller = new AbortController();
    const request = sendRequest(url, controller.signal);
    const discardRequest = () => {
      if (requests.get(url) !== request) return;
      requests.delete(url);
      controller.abort();
    };
    requests.set(url, request);
    signal.addEventListener('abort', discardRequest);
    request.catch(discardRequest);
    return request;
  }

  /** Returns the prefetched request for `url`, or sends a new one. */
  function takeRequest(url: string): Promise<Result> {
    const request = requests.get(url) ?? sendRequest(url);
    requests.delete(url);
    return request;
  }

  return { prefetchUrl, takeRequest };
}
