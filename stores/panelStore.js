import { create } from 'zustand';
import { INITIAL_PANEL_STATE } from '../utils/panelState';

/** The one panel that is open. `livePanel.js` keeps it current. */
export const usePanelStore = create(() => INITIAL_PANEL_STATE);
