import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY, runCodegen, WORKSPACE_DIRECTORY } from '../reactNativeCli';
import {
  listJavaSignatures,
  listKotlinSignatures,
  listObjectiveCSignatures,
} from './methodSignatures';
import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_DIRECTORY,
  listCaptures,
  listProjectFiles,
  readText,
} from './projectFiles';

// The spec NativeX.ts is implemented by Modules/HoldallX/HoldallXModule.mm and by XModule.kt, or
// for both platforms by cpp/XModule.h.

const SPEC_DIRECTORY = path.join(WORKSPACE_DIRECTORY, 'libs/mobile/device/src/specs');
const CODEGEN_DIRECTORY = path.join(WORKSPACE_DIRECTORY, 'build/native-check');
/** Captures the name in the spec line "  resetCache(): void;". */
const SPEC_METHOD_NAME = /^ {2}(\w+)\(/gm;

function readGeneratedFile(pathSuffix: string): string {
  const relativePath = readdirSync(CODEGEN_DIRECTORY, { recursive: true, encoding: 'utf8' }).find(
    (candidatePath) => candidatePath.endsWith(path.normalize(pathSuffix)),
  );
  if (relativePath === undefined) {
    throw new Error(`Codegen wrote no file that ends with ${pathSuffix}`);
  }
  return readText(path.join(CODEGEN_DIRECTORY, relativePath));
}

function readKotlinFile(className: string): string | undefined {
  return listProjectFiles(ANDROID_SOURCE_DIRECTORY, `/${className}.kt`).map(readText)[0];
}

/** Returns what the iOS implementation lacks, or undefined when there is none. */
function findIosOmissions(name: string): string[] | undefined {
  const basePath = path.join(IOS_DIRECTORY, `Modules/Holdall${name}/Holdall${name}`);
  if (!existsSync(`${basePath}Module.mm`) || !existsSync(`${basePath}.podspec`)) {
    return undefined;
  }
  const source = readText(`${basePath}Module.mm`);
  const header = readGeneratedFile('/HoldallSpecs/HoldallSpecs.h');
  const protocolStart = header.indexOf(`@protocol Native${name}Spec `);
  const protocol = header.slice(protocolStart, header.indexOf('@end', protocolStart));
  const signatures = listObjectiveCSignatures(source);
  return [
    ...listObjectiveCSignatures(protocol).filter((signature) => !signatures.includes(signature)),
    ...[`RCT_EXPORT_MODULE(Holdall${name})`, `Native${name}SpecJSI`].filter(
      (text) => !source.includes(text),
    ),
  ];
}

/** Returns what the Android implementation lacks, or undefined when there is none. */
function findAndroidOmissions(name: string): string[] | undefined {
  const source = readKotlinFile(`${name}Module`);
  if (source === undefined) {
    return undefined;
  }
  const signatures = listKotlinSignatures(source);
  const omissions = listJavaSignatures(readGeneratedFile(`/Native${name}Spec.java`)).filter(
    (signature) => !signatures.includes(signature),
  );
  if (!readKotlinFile(`${name}Package`)?.includes(`Native${name}Spec.NAME, ::${name}Module`)) {
    omissions.push(`a ${name}Package that provides it`);
  }
  if (!readKotlinFile('MainApplication')?.includes(` ${name}Package(),`)) {
    omissions.push('its registration in MainApplication.kt');
  }
  return omissions;
}

function checkCxxModule(name: string, specPath: string): string[] {
  const instantiation = `${name}Module>(`;
  const expectedTextsByPath = {
    [`cpp/${name}Module.h`]: listCaptures(readText(specPath), SPEC_METHOD_NAME).map(
      (methodName) => ` ${methodName}(jsi::Runtime`,
    ),
    [`ios/Modules/Holdall${name}/Holdall${name}Module.mm`]: [
      `RCT_EXPORT_MODULE(Holdall${name})`,
      instantiation,
    ],
    'cpp/android/RegisterModules.cpp': [instantiation],
    'android/app/build.gradle': ['cpp/CMakeLists.txt'],
  };
  return Object.entries(expectedTextsByPath).flatMap(([filePath, expectedTexts]) =>
    expectedTexts
      .filter((text) => !readText(path.join(MOBILE_DIRECTORY, filePath)).includes(text))
      .map((text) => `${filePath} lacks "${text}"`),
  );
}

function checkSpec(specPath: string): string[] {
  const name = path.basename(specPath, '.ts').slice('Native'.length);
  if (existsSync(path.join(MOBILE_DIRECTORY, `cpp/${name}Module.h`))) {
    return checkCxxModule(name, specPath);
  }
  const implementations = [
    { platform: 'iOS', omissions: findIosOmissions(name) },
    { platform: 'Android', omissions: findAndroidOmissions(name) },
  ].filter(({ omissions }) => omissions !== undefined);
  const problems = implementations.flatMap(({ platform, omissions = [] }) =>
    omissions.map((omission) => `Holdall${name} on ${platform} lacks ${omission}`),
  );
  // getEnforcing throws at import on a platform without the module.
  const expectedCount = readText(specPath).includes('.getEnforcing<') ? 2 : 1;
  if (implementations.length < expectedCount) {
    problems.push(
      `Holdall${name} is implemented on ${implementations.length} platforms; expected ${expectedCount}`,
    );
  }
  return problems;
}

export function checkTurboModules(): string[] {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runCodegen(CODEGEN_DIRECTORY);
  return listProjectFiles(SPEC_DIRECTORY, '.ts').flatMap(checkSpec);
}
