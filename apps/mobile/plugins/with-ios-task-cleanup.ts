import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const INSERTIONS = [
  {
    tag: 'task-cleanup-import',
    anchor: /^import React$/,
    newSrc: 'internal import ExpoTaskManager',
  },
  {
    tag: 'task-cleanup-call',
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
    // `super` restores the tasks. "mainApplication" is expo-task-manager's id for a standalone app.
    newSrc: '    defer { EXTaskService.shared.unregisterAllTasks(forAppId: "mainApplication") }',
  },
];

/**
 * iOS relaunches an app that was killed during a drive, and expo-task-manager restarts the GPS. That
 * launch has no scene, and so no JavaScript that could stop it.
 */
const withIosTaskCleanup: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    const file = delegateConfig.modResults;
    for (const insertion of INSERTIONS) {
      const options = { ...insertion, src: file.contents, offset: 0, comment: '//' };
      file.contents = CodeGenerator.mergeContents(options).contents;
    }
    return delegateConfig;
  });

export default withIosTaskCleanup;
