import type { SqlConnection } from '@/types/sql';

import type { ReportProgress } from '../progress';

export interface ExportOutput {
  appendText: (text: string) => Promise<void>;
  reportProgress: ReportProgress;
}

export type ExportWriter = (sql: SqlConnection, output: ExportOutput) => Promise<void>;
