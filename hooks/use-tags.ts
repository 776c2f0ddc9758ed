import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from './use-services';

export function useTags() {
  const { tags } = useServices();
  return useQuery({ queryKey: ['tags'], queryFn: tags.getTags });
}

export function useRenameTag(tagId: string) {
  const { tags } = useServices();
  return useMutation({ mutationFn: (name: string) => tags.renameTag(tagId, name) });
}
