/** Noon in France on a summer day, so that the automatic theme is the day theme. */
const START_TIME_MS = Date.parse('2026-06-15T10:00:00Z');

/** A clock that moves only in `advanceTime`, which runs the timers that fall due. */
export function createFakeClock(startTimeMs = START_TIME_MS) {
  let timeMs = startTimeMs;
  const timers = new Set();

  function startTimer(callback, delayMs, intervalMs) {
    const timer = { callback, dueTimeMs: timeMs + delayMs, intervalMs };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function findDueTimer(endTimeMs) {
    return [...timers]
      .filter(({ dueTimeMs }) => dueTimeMs <= endTimeMs)
      .sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }

  return {
    getTimeMs: () => timeMs,
    startTimeout: (callback, delayMs) => startTimer(callback, delayMs),
    startInterval: (callback, intervalMs) => startTimer(callback, intervalMs, intervalMs),
    getTimerCount: () => timers.size,
    /** Moves the time and runs no timer, as in a suspended app. */
    setTime(newTimeMs) {
      timeMs = newTimeMs;
    },
    advanceTime(durationMs) {
      const endTimeMs = timeMs + durationMs;
      for (let timer; (timer = findDueTimer(endTimeMs));) {
        timeMs = Math.max(timeMs, timer.dueTimeMs);
        if (timer.intervalMs) timer.dueTimeMs = timeMs + timer.intervalMs;
        else timers.delete(timer);
        timer.callback();
      }
      timeMs = endTimeMs;
    },
  };
}
