import type { Services } from '@/services/create-services';

export async function inspectPage(_s: Services, _file: string, _url: string, _type: string) {}
