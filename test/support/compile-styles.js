const fs = require('node:fs');
const path = require('node:path');

// Compiles global.css to the native style data that Metro would inject.
module.exports = async function compileStyles() {
  process.env.NATIVEWIND_OS = 'ios';
  const postcss = require('postcss');
  const tailwindcss = require('tailwindcss');
  const root = path.join(__dirname, '../..');
  const source = fs.readFileSync(path.join(root, 'src/styles/global.css'), 'utf8');
  const { css } = await postcss([tailwindcss(path.join(root, 'tailwind.config.js'))]).process(source, {
    from: undefined,
  });
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  fs.mkdirSync(path.join(root, '.expo'), { recursive: true });
  fs.writeFileSync(
    path.join(root, '.expo/test-styles.json'),
    JSON.stringify(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 })),
  );
};
