export const MANEUVER_ICON_SIZE = { next: 64, compact: 48, following: 28 } as const;

export const LANE_ICON_SIZE = 36;

export const SPEED_SIGN = { size: 48, borderWidth: 5 } as const;

export const VEHICLE_ICON_SIZE = 48;

/** The widths of the lines that are drawn with the route or instead of it. */
export const DRIVING_LINE_WIDTH = { traffic: 4, directPath: 3 } as const;

export const TURN_ARROWHEAD_SIZE = 28;

/** Text over the map grows only this much with the system font scale, so that the road stays in view. */
export const DRIVING_MAX_FONT_SCALE = 1.25;

/** The same limit where larger text would add a line: in banners and rows of figures. */
export const DENSE_MAX_FONT_SCALE = 1.1;
