import { TextDecoder } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';

import type { HttpResponse } from '@/types/http';

/** Expo's own `TextDecoder` accepts only UTF-8. */
export function createPageDecoder({ bytes, contentType }: HttpResponse) {
  const transportLayerEncodingLabel = /charset=["']?([\w.:-]+)/i.exec(contentType)?.[1];
  return new TextDecoder(
    sniffHtmlEncoding(bytes, { transportLayerEncodingLabel, defaultEncoding: 'UTF-8' }),
  );
}
