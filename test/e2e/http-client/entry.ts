import { httpClient } from '@/adapters/http-client';

declare global {
  /** Fetches `url` with the phone's client, and returns a result that can leave the page. */
  var getPage: (url: string) => Promise<{ finalUrl?: string; text?: string; error?: string }>;
}

globalThis.getPage = async (url) => {
  try {
    const options = { accept: 'text/html', maxByteCount: 1024 * 1024 };
    const { finalUrl, bytes } = await httpClient.getBytes(url, options);
    return { finalUrl, text: new TextDecoder().decode(bytes) };
  } catch (error) {
    return { error: String(error) };
  }
};
