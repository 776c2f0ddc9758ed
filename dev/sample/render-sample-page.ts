interface SamplePage {
  title: string;
  siteName: string;
  imageUrl?: string;
  body?: string;
}

export function renderSamplePage({ title, siteName, imageUrl, body = '' }: SamplePage): string {
  return `<!doctype html><html lang="en"><head><title>${title}</title>
    <meta property="og:title" content="${title}">
    <meta property="og:site_name" content="${siteName}">
    ${imageUrl ? `<meta property="og:image" content="${imageUrl}">` : ''}
    </head><body><article>${body}</article></body></html>`;
}
