export function createFakeLocation(clock, initialAccess) {
  const watchers = new Set();
  let access = {
    foregroundPermission: 'granted',
    isBackgroundGranted: false,
    isPrecise: true,
    areServicesEnabled: true,
    ...initialAccess,
  };

  const location = {
    watchers,
    isUpdatingInBackground: false,
    setAccess(changes) {
      access = { ...access, ...changes };
    },
    emitFix(fix) {
      for (const { listener } of [...watchers]) {
        listener({ timestampMs: clock.getTimeMs(), accuracyM: 5, ...fix });
      }
    },
    getAccess: async () => access,
    requestForegroundPermission: async () =>
      location.setAccess({ foregroundPermission: 'granted' }),
    requestBackgroundPermission: async () => location.setAccess({ isBackgroundGranted: true }),
    async watchPosition(accuracy, listener) {
      const watcher = { accuracy, listener };
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
    async startBackgroundUpdates() {
      location.isUpdatingInBackground = true;
    },
    async stopBackgroundUpdates() {
      location.isUpdatingInBackground = false;
    },
  };
  return location;
}
