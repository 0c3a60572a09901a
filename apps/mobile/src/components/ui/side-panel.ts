import { SIDE_PANEL_WIDTH } from '@virage/theme';

/** The width of Guidance's panels in landscape, which leave at least half of the window to the road. */
export const getSidePanelWidth = (windowWidth: number, leftInset: number) =>
  Math.min(SIDE_PANEL_WIDTH + leftInset, windowWidth / 2);
