export * from './bounding-box.ts';
export * from './coverage.ts';
export * from './point.ts';
export * from './polyline.ts';
