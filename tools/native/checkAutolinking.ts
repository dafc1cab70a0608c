import { runReactNative } from '../reactNativeCli';

interface LinkedLibrary {
  name: string;
  platforms: { ios?: object | null; android?: { sourceDir: string } | null };
}

const ANDROID_ONLY_LIBRARY_NAMES = ['@react-native-ml-kit/text-recognition'];

export function listLinkedLibraries(): LinkedLibrary[] {
  const config = JSON.parse(runReactNative(['config'])) as {
    dependencies: Record<string, LinkedLibrary>;
  };
  return Object.values(config.dependencies);
}

export function checkAutolinking(): string[] {
  const libraries = listLinkedLibraries();
  const problems = libraries.length === 0 ? ['react-native config lists no library'] : [];
  for (const { name, platforms } of libraries) {
    const actual = (['android', 'ios'] as const).filter((platform) => platforms[platform]).join();
    const expected = ANDROID_ONLY_LIBRARY_NAMES.includes(name) ? 'android' : 'android,ios';
    if (actual !== expected) {
      problems.push(`${name} is linked on [${actual}]; expected [${expected}]`);
    }
  }
  return problems;
}
