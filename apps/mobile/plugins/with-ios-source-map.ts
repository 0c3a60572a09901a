import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

/** The `xcode` package has no type declarations. */
interface XcodeProject {
  addBuildProperty(name: string, value: string, configurationName: string): void;
}

/** Moves the bytecode's debug information into a source map, as an Android release does by default. */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const project = projectConfig.modResults as XcodeProject;
    project.addBuildProperty('SOURCEMAP_FILE', '"$(SRCROOT)/main.jsbundle.map"', 'Release');
    return projectConfig;
  });

export default withIosSourceMap;
