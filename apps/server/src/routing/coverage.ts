import type { Point } from '@virage/contracts';
import { isPointCovered } from '@virage/geo';

import { ApiException } from '../common/api-exception.ts';

export function assertPointsCovered(points: Point[]): void {
  if (!points.every(isPointCovered)) {
    throw new ApiException(
      'OUTSIDE_COVERAGE',
      'A requested point is outside the covered countries.',
    );
  }
}
