/** Long enough for Readability to accept the page as an article. */
export const FILLER_HTML = `<p>${'The path runs down the lane, over the footbridge and along the ridge. '.repeat(9)}</p>`;

interface PageParts {
  title?: string;
  head?: string;
  body?: string;
  htmlAttributes?: string;
}

export function buildPage(parts: PageParts = {}): string {
  const { title = 'The same path', head = '', body = FILLER_HTML, htmlAttributes = '' } = parts;
  return `<!doctype html><html ${htmlAttributes}><head><title>${title}</title>${head}</head>
    <body><article>${body}</article></body></html>`;
}

export function buildMetaTag(property: string, content: string): string {
  return `<meta property="${property}" content="${content}">`;
}

export function buildResponse(body: string | Uint8Array, contentType = 'text/html') {
  const bytes = typeof body === 'string' ? new TextEncoder().encode(body) : body;
  return { finalUrl: 'https://example.com/notes/path', contentType, bytes };
}
