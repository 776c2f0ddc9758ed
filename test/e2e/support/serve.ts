import { startBuiltPreview } from '@/dev/server/built-preview';

const port = Number(process.argv[2]);

void startBuiltPreview(port, `dist/preview-${port}`);
