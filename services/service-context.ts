import type { Database } from '@/database/database';
import type { AppDependencies } from '@/types/dependencies';

export interface ServiceContext extends AppDependencies {
  database: Database;
}
