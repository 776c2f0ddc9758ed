import { MAX_TITLE_LENGTH } from '@/constants/limits';
import type { PageMetadata } from '@/types/preview';
import { collapseWhitespace, truncateText } from '@/utils/text';
import { getDisplayUrl } from '@/utils/url';

const FILE_NAME_PATTERN = /\/([^/]+\.\w{2,5})$/;
const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|png|gif|webp|avif|heic)$/i;

/** Describes a link that is not a web page by its file name. An image is its own preview. */
export function getFileMetadata(url: string, contentType: string): PageMetadata {
  const fileName = FILE_NAME_PATTERN.exec(getDisplayUrl(url.replace(/[?#].*/, '')))?.[1] ?? '';
  const isImage = /^image\//i.test(contentType) || IMAGE_EXTENSION_PATTERN.test(fileName);
  return {
    title: truncateText(collapseWhitespace(fileName), MAX_TITLE_LENGTH),
    siteName: '',
    description: '',
    imageUrl: isImage ? url : null,
  };
}
