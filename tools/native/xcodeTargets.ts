import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import path from 'node:path';
import { IOS_DIRECTORY } from './projectFiles';

export const XCODE_PROJECT_PATH = path.join(IOS_DIRECTORY, 'Holdall.xcodeproj/project.pbxproj');

export interface XcodeTarget {
  name: string;
  /** The absolute paths of the target's sources and resources. */
  memberPaths: string[];
  /** The names of the build products that the target links or embeds. */
  productNames: string[];
  /** Returns the distinct absolute paths that a build setting has in the target's configurations. */
  listSettingPaths: (settingName: string) => string[];
}

function describeTarget({ props }: PBXNativeTarget): XcodeTarget {
  const references = props.buildPhases
    .flatMap((phase) => phase.props.files)
    .map((buildFile) => buildFile.props.fileRef)
    .filter((reference) => PBXFileReference.is(reference));
  const settingsByConfiguration = props.buildConfigurationList.props.buildConfigurations.map(
    (configuration) => new Map(Object.entries(configuration.props.buildSettings)),
  );
  return {
    name: props.name,
    memberPaths: references
      .filter((reference) => reference.props.sourceTree === '<group>')
      .map((reference) => path.resolve(IOS_DIRECTORY, reference.getRealPath())),
    productNames: references
      .filter((reference) => reference.props.sourceTree === 'BUILT_PRODUCTS_DIR')
      .map((reference) => reference.getDisplayName()),
    listSettingPaths(settingName) {
      const values = settingsByConfiguration.map((settings) => String(settings.get(settingName)));
      return [...new Set(values)].map((value) =>
        path.resolve(IOS_DIRECTORY, value.replace('$(SRCROOT)', '.')),
      );
    },
  };
}

export function readXcodeTargets(): { app: XcodeTarget; widget: XcodeTarget } {
  const targets = XcodeProject.open(XCODE_PROJECT_PATH)
    .rootObject.props.targets.filter((target) => PBXNativeTarget.is(target))
    .map(describeTarget);
  const app = targets.find((target) => target.name === 'Holdall');
  const widget = targets.find((target) => target.name === 'UpcomingWidget');
  if (!app || !widget) {
    throw new Error(`${XCODE_PROJECT_PATH} must have the targets Holdall and UpcomingWidget`);
  }
  return { app, widget };
}
