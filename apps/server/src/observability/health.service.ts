import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { ApiException } from '../common/api-exception.ts';

@Injectable()
export class HealthService {
  private readonly readinessChecks = new Map<string, () => boolean>();

  constructor(private readonly dataSource: DataSource) {}

  /** `GET /health` answers 503 while `isReady` returns false. */
  addReadinessCheck(componentName: string, isReady: () => boolean): void {
    this.readinessChecks.set(componentName, isReady);
  }

  async assertReady(): Promise<void> {
    await this.dataSource.query('SELECT 1');
    for (const [componentName, isReady] of this.readinessChecks) {
      if (!isReady())
        throw new ApiException('SERVICE_UNAVAILABLE', `The ${componentName} is not ready.`, {
          retryAfterS: 1,
        });
    }
  }
}
