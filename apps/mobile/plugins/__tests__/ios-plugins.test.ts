/** @jest-environment node */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, jest, test } from '@jest/globals';

import withIosSourceMap from '../with-ios-source-map.ts';
import withIosTaskCleanup from '../with-ios-task-cleanup.ts';

const APP_DELEGATE = `import React
class AppDelegate {
    return super.application(application, didFinishLaunchingWithOptions: launchOptions)
}`;

async function runMod(plugin, modName, modResults) {
  await plugin({}).mods.ios[modName]({ modResults, modRequest: {} });
}

test('the app delegate unregisters restored tasks, once however often prebuild runs', async () => {
  const file = { contents: APP_DELEGATE };
  await runMod(withIosTaskCleanup, 'appDelegate', file);
  await runMod(withIosTaskCleanup, 'appDelegate', file);

  expect(file.contents.match(/import ExpoTaskManager|unregisterAllTasks|return super/g)).toEqual([
    'import ExpoTaskManager',
    'unregisterAllTasks',
    'return super',
  ]);
});

test('the installed expo-task-manager has the call and the app id that the app delegate uses', () => {
  const packageDirectory = path.dirname(require.resolve('expo-task-manager/package.json'));
  const source = readFileSync(path.join(packageDirectory, 'ios/TaskManagerModule.swift'), 'utf8');
  expect(source).toContain('EXTaskService.shared.unregisterAllTasks(forAppId:');
  expect(source).toContain('"mainApplication"');
});

test('a release build writes a source map', async () => {
  const project = { addBuildProperty: jest.fn() };
  await runMod(withIosSourceMap, 'xcodeproj', project);
  expect(project.addBuildProperty).toHaveBeenCalledWith(
    'SOURCEMAP_FILE',
    expect.any(String),
    'Release',
  );
});
