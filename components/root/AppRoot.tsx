import { ExpoRoot } from 'expo-router';

import type { Services } from '@/services/create-services';

import { AppProviders } from './AppProviders';

const routes = require.context('../../app', true, /\.tsx?$/);

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
