import type { SourceLink } from '@/types/transfer';
import { collapseWhitespace } from '@/utils/text';

export interface Folder {
  name: string;
  /** Set where the file says what the folder is, whatever its name. */
  kind?: 'root' | 'bucket';
}

const ROOT_NAME_PATTERN =
  /^((other|mobile|unsorted) )?(bookmarks|favou?rites)( (bar|toolbar|menu))?$/;
const ARCHIVED_STATUSES = ['archive', 'archived', 'read archive'];
const OTHER_STATUSES = ['unread', 'starred', 'unsorted'];

export function isArchivedStatus(name: string): boolean {
  return ARCHIVED_STATUSES.includes(normalizeName(name));
}

export function isStatusName(name: string): boolean {
  return isArchivedStatus(name) || OTHER_STATUSES.includes(normalizeName(name));
}

/** The bucket is the innermost of `folders` that is neither a browser's root nor a status. */
export function getFolderFields(folders: Folder[]): Pick<SourceLink, 'bucketName' | 'isArchived'> {
  const bucketFolders = folders.filter(({ name, kind }, depth) => {
    if (kind) return kind === 'bucket';
    const isRoot = depth === 0 && ROOT_NAME_PATTERN.test(normalizeName(name));
    return !isRoot && !isStatusName(name) && name.trim() !== '';
  });
  return {
    bucketName: bucketFolders.at(-1)?.name ?? '',
    isArchived: folders.some(({ name, kind }) => !kind && isArchivedStatus(name)),
  };
}

function normalizeName(name: string): string {
  return collapseWhitespace(name).toLowerCase();
}
