import type { SourceLink } from '@/types/transfer';

export function buildSourceLink(url: string, fields: Partial<SourceLink> = {}): SourceLink {
  return {
    url,
    title: '',
    note: '',
    bucketName: '',
    tagNames: [],
    isArchived: false,
    dateText: '',
    ...fields,
  };
}
