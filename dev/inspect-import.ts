import type { Services } from '@/services/create-services';

export async function inspectImport(_s: Services, _file: string) {}
