import type { Clock } from '../ports/device.ts';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimeout(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
  startInterval(callback, intervalMs) {
    const interval = setInterval(callback, intervalMs);
    return () => clearInterval(interval);
  },
};
