export interface Tag {
  id: string;
  name: string;
}

export interface TagSummary extends Tag {
  activeCount: number;
}
