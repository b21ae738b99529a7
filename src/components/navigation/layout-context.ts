import { createContext } from 'react';

/** The height that the floating tab bar covers above the safe area. Zero where there is none. */
export const TabBarClearanceContext = createContext(0);

/** True inside the detail pane of a SplitView. */
export const DetailPaneContext = createContext(false);
