import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Whether the user closed the inbox's offer to turn on notifications on this device. */
export const usePushPromptStore = create<{ isDismissed: boolean }>()(
  persist((): { isDismissed: boolean } => ({ isDismissed: false }), {
    name: 'countersign.push-prompt',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
