export { formatAnnouncement } from './format-announcement.ts';
export { formatDistance, formatInstruction, formatStepLabel } from './format-instruction.ts';
export { formatRoadName } from './road-name.ts';
export { convertSpeed } from './units.ts';
