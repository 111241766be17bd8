const { readFile } = require('node:fs/promises');

const postcss = require('postcss');
const tailwindcss = require('tailwindcss');

/** Fixes the time zone, and compiles the app's native CSS once for all test workers. */
module.exports = async function setUpTestRun() {
  process.env.TZ = 'Europe/Berlin';
  process.env.NATIVEWIND_OS = 'ios';
  const inputPath = require.resolve('../../src/ui/global.css');
  const processor = postcss([tailwindcss(require.resolve('../../tailwind.config.ts'))]);
  const result = await processor.process(await readFile(inputPath, 'utf8'), { from: inputPath });
  process.env.COMPILED_APP_CSS = result.css;
};
