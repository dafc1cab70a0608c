import { requireExecutable } from './findExecutable';
import {
  checkManifestComponents,
  checkMergedPermissions,
  checkResourceReferences,
} from './native/checkAndroidProject';
import { checkAutolinking } from './native/checkAutolinking';
import { checkKotlinStyle, checkSwiftSyntax, checkXmlSyntax } from './native/checkSyntax';
import { checkTurboModules } from './native/checkTurboModules';
import { checkVersions } from './native/checkVersions';
import {
  checkEntitlements,
  checkEntryFiles,
  checkFonts,
  checkTargetMembership,
} from './native/checkXcodeProject';

/** Each check returns its problems. None needs a platform SDK, so none compiles native code. */
const CHECKS: Record<string, () => string[]> = {
  'XML syntax': checkXmlSyntax,
  'Swift syntax': checkSwiftSyntax,
  'Kotlin syntax and style': checkKotlinStyle,
  Autolinking: checkAutolinking,
  'TurboModule implementations': checkTurboModules,
  'Xcode target membership': checkTargetMembership,
  'Xcode entry files': checkEntryFiles,
  'iOS entitlements': checkEntitlements,
  'iOS fonts': checkFonts,
  'Android manifest components': checkManifestComponents,
  'Android permissions': checkMergedPermissions,
  'Android resources': checkResourceReferences,
  Versions: checkVersions,
};

requireExecutable('xmllint');
requireExecutable('ktlint');

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const problems = runCheck();
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.log(`  ${problem}`);
    process.exitCode = 1;
  }
}
