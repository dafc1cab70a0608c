import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** "ModalSheet.tsx", "index.js" */
const SCRIPT_PATH = /\.(m?js|tsx?)$/;
/** Source that declares a worklet, or passes a callback that Reanimated turns into one. */
const WORKLET_SOURCE = /['"]worklet['"]|from ['"]react-native-reanimated['"]/;

/** Runs the Babel plugin that Reanimated requires, on the files that need it. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    async transform(code, path) {
      if (!SCRIPT_PATH.test(path) || path.includes('/.vite/') || !WORKLET_SOURCE.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: path,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: path.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}
