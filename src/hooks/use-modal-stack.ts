import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useModalStore = create<{ modalIds: string[] }>(() => ({ modalIds: [] }));

export function useHasOpenModal(): boolean {
  return useModalStore((state) => state.modalIds.length > 0);
}

/** Registers the calling modal while it is mounted, and returns whether it is the topmost one. */
export function useTopmostModal(): boolean {
  const modalId = useId();

  useEffect(() => {
    useModalStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () => {
      useModalStore.setState(({ modalIds }) => ({
        modalIds: modalIds.filter((id) => id !== modalId),
      }));
    };
  }, [modalId]);

  return useModalStore((state) => state.modalIds.at(-1) === modalId);
}
