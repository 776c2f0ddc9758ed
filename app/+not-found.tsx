import { NotFoundScreen } from '@/components/root/NotFoundScreen';

export default function NotFoundRoute() {
  return <NotFoundScreen title="This page doesn’t exist" />;
}
