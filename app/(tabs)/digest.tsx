import { DigestView } from '@/components/digest/DigestView';
import { QueryView } from '@/components/ui/QueryView';
import { useDigest } from '@/hooks/use-digest';

export default function DigestRoute() {
  return <QueryView query={useDigest()}>{(digest) => <DigestView digest={digest} />}</QueryView>;
}
