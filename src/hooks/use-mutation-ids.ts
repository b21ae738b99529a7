import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Returns a function that gives one `mutation_id` for each `content`. A retry after a lost response
 * is then applied once, and changed content counts as a new write.
 */
export function useMutationIds(): (content: string) => string {
  const idsByContent = useRef(new Map<string, string>());
  return (content) => {
    const mutationId = idsByContent.current.get(content) ?? randomUUID();
    idsByContent.current.set(content, mutationId);
    return mutationId;
  };
}
