import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { spawnSync } from 'node:child_process';
import { MOBILE_DIRECTORY } from '../reactNativeCli';
import { listProjectFiles, readText } from './projectFiles';

const XML_SUFFIXES = ['.xml', '.plist', '.entitlements', '.xcprivacy', '.storyboard', '.xcscheme'];

function runLinter(command: string, commandArguments: string[]): string[] {
  const { status, stdout, stderr } = spawnSync(command, commandArguments, { encoding: 'utf8' });
  return status === 0 ? [] : [`${command} exited with status ${status}:\n${stdout}${stderr}`];
}

export function checkXmlSyntax(): string[] {
  const filePaths = listProjectFiles(MOBILE_DIRECTORY, ...XML_SUFFIXES);
  return runLinter('xmllint', ['--nonet', '--noout', ...filePaths]);
}

export function checkKotlinStyle(): string[] {
  return runLinter('ktlint', listProjectFiles(MOBILE_DIRECTORY, '.kt'));
}

export function checkSwiftSyntax(): string[] {
  registerDynamicLanguage({ swift: swiftLanguage });
  return listProjectFiles(MOBILE_DIRECTORY, '.swift').flatMap((filePath) =>
    parse('swift', readText(filePath))
      .root()
      .findAll({ rule: { kind: 'ERROR' } })
      .map((node) => `${filePath}:${node.range().start.line + 1} has a syntax error`),
  );
}
