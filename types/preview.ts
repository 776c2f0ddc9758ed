export type PreviewState = 'pending' | 'ready' | 'failed';
