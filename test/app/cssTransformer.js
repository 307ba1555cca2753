const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { dirname } = require('node:path');

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

// The output depends on the classes in every source file, so it is cached for one process only.
const cacheKey = randomUUID();

/** Compiles global.css as Metro does, so that screen tests run with NativeWind enabled. */
module.exports = {
  getCacheKey: () => cacheKey,
  process(_source, filePath) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli.js'), '-i', filePath],
      { cwd: dirname(filePath), env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' },
    );
    const styles = cssToReactNativeRuntime(css, {
      ...cssToReactNativeRuntimeOptions,
      inlineRem: 16,
    });
    return {
      code: `
        require('react-native-css-interop/dist/runtime/components');
        require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styles)});
      `,
    };
  },
};
