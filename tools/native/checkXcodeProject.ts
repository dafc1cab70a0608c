import { existsSync } from 'node:fs';
import path from 'node:path';
import { IOS_DIRECTORY, listCaptures, listProjectFiles, queryXml, readText } from './projectFiles';
import { readXcodeTargets, type XcodeTarget } from './xcodeTargets';

const THEME_PATH = path.join(IOS_DIRECTORY, 'Shared/Theme.xcassets');
const SNAPSHOT_SOURCE_PATH = path.join(
  IOS_DIRECTORY,
  'Modules/HoldallWidget/WidgetSnapshotFile.swift',
);
/** Captures the content of the Swift literal "group.app.holdall". */
const APP_GROUP_LITERAL = /"(group\.[\w.]+)"/g;

function readPlistArray(filePath: string, key: string): string[] {
  return queryXml(filePath, `/plist/dict/key[.="${key}"]/following-sibling::*[1]/string/text()`);
}

/** A target must contain the files of its own directory, and `sharedPaths`. */
function checkMembers({ name, memberPaths }: XcodeTarget, sharedPaths: string[]): string[] {
  const directory = path.join(IOS_DIRECTORY, name);
  const ownPaths = listProjectFiles(directory, '.swift', '.storyboard', '.xcprivacy');
  return [
    ...[...ownPaths, ...sharedPaths]
      .filter((filePath) => !memberPaths.includes(filePath))
      .map((filePath) => `${filePath} is not a member of target ${name}`),
    ...memberPaths
      .filter((filePath) => !existsSync(filePath))
      .map((filePath) => `Target ${name} references the missing file ${filePath}`),
  ];
}

export function checkTargetMembership(): string[] {
  const { app, widget } = readXcodeTargets();
  const problems = [
    ...checkMembers(app, [THEME_PATH]),
    ...checkMembers(widget, [THEME_PATH, SNAPSHOT_SOURCE_PATH]),
  ];
  if (!app.productNames.includes(`${widget.name}.appex`)) {
    problems.push(`Target ${app.name} does not embed ${widget.name}.appex`);
  }
  return problems;
}

export function checkEntryFiles(): string[] {
  return readXcodeTargets()
    .app.listSettingPaths('ENTRY_FILE')
    .filter((filePath) => !existsSync(filePath))
    .map((filePath) => `ENTRY_FILE ${filePath} does not exist`);
}

function checkEntitlement(target: XcodeTarget, key: string, expectedValue: string): string[] {
  return target
    .listSettingPaths('CODE_SIGN_ENTITLEMENTS')
    .filter((filePath) => !readPlistArray(filePath, key).includes(expectedValue))
    .map((filePath) => `${key} in ${filePath} lacks "${expectedValue}"`);
}

export function checkEntitlements(): string[] {
  const { app, widget } = readXcodeTargets();
  const [appGroup = ''] = listCaptures(readText(SNAPSHOT_SOURCE_PATH), APP_GROUP_LITERAL);
  return [
    ...checkEntitlement(app, 'com.apple.developer.applesignin', 'Default'),
    ...checkEntitlement(app, 'com.apple.security.application-groups', appGroup),
    ...checkEntitlement(widget, 'com.apple.security.application-groups', appGroup),
  ];
}

export function checkFonts(): string[] {
  return Object.values(readXcodeTargets()).flatMap((target) => {
    const bundledNames = target.memberPaths
      .filter((filePath) => filePath.endsWith('.ttf'))
      .map((filePath) => path.basename(filePath))
      .sort()
      .join();
    return target
      .listSettingPaths('INFOPLIST_FILE')
      .filter((filePath) => readPlistArray(filePath, 'UIAppFonts').sort().join() !== bundledNames)
      .map((filePath) => `UIAppFonts in ${filePath} must be [${bundledNames}]`);
  });
}
