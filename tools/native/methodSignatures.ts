import { listCaptures } from './projectFiles';

// Each function reduces methods to their names and types, so that generated and written code compare.

/** Captures a declaration or definition: "- (void)copyText:(NSString *)text" up to its ";" or "{". */
const OBJECTIVE_C_METHOD = /^- ?(\([^;{]+)/gm;
/** Captures the type in ":(NSString *)text". */
const OBJECTIVE_C_PARAMETER = /(:\s*\([^)]+\))\s*\w+/g;
/** Spacing, and the annotation in "NSString * _Nullable". */
const OBJECTIVE_C_DECORATION = /\s|_Nullable|_Nonnull/g;
/** Captures the name and parameters of "abstract void copyText(String text)". */
const JAVA_ABSTRACT_METHOD = /abstract [^(){;]+ (\w+)\(([^)]*)\);/g;
/** Captures "String" in "@Nullable String text". */
const JAVA_PARAMETER_TYPE = /(\w+) \w+(?:,|$)/g;
/** Captures the name and parameters of "override fun copyText(text: String)". */
const KOTLIN_OVERRIDE = /override fun (\w+)\(([^)]*)\)/g;
/** Captures "String" in "text: String?". */
const KOTLIN_PARAMETER_TYPE = /: (\w+)/g;

export function listObjectiveCSignatures(source: string): string[] {
  return listCaptures(source, OBJECTIVE_C_METHOD).map((method) =>
    method.replace(OBJECTIVE_C_PARAMETER, '$1').replace(OBJECTIVE_C_DECORATION, ''),
  );
}

function listJvmSignatures(source: string, methodPattern: RegExp, typePattern: RegExp): string[] {
  return [...source.matchAll(methodPattern)].map(([, name, parameters = '']) => {
    // Java's double and boolean are Kotlin's Double and Boolean.
    const types = listCaptures(parameters, typePattern).join(', ').toLowerCase();
    return `${name}(${types})`;
  });
}

export function listJavaSignatures(source: string): string[] {
  return listJvmSignatures(source, JAVA_ABSTRACT_METHOD, JAVA_PARAMETER_TYPE);
}

export function listKotlinSignatures(source: string): string[] {
  return listJvmSignatures(source, KOTLIN_OVERRIDE, KOTLIN_PARAMETER_TYPE);
}
