import postcss from 'postcss';
import tailwind from 'tailwindcss';

/** Returns Tailwind's output for a device build, for every class name in the source. */
export async function compileNativeStylesheet() {
  // NativeWind's preset reads this variable when the configuration loads.
  process.env.NATIVEWIND_OS = 'ios';
  const config = require('../../tailwind.config');
  return postcss([tailwind(config)]).process('@tailwind utilities;', { from: undefined });
}
