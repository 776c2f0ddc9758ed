export interface Bucket {
  id: string;
  name: string;
  color: string;
  emoji: string;
  sortIndex: number;
  createdAt: string;
}

export interface BucketSummary extends Bucket {
  activeCount: number;
}
