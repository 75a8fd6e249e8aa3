// Filament runs its worklets on worklets-core, which rejects the format of the Reanimated plugin
// that `nativewind/babel` includes. Each file must get exactly one of the two plugins.
const FILAMENT_PATH_PATTERN =
  /node_modules[\\/]react-native-(filament|worklets-core)[\\/]|src[\\/]shared[\\/]infrastructure[\\/]filament[\\/]/;

const isFilamentFile = fileName => FILAMENT_PATH_PATTERN.test(fileName ?? '');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    { test: isFilamentFile, plugins: ['react-native-worklets-core/plugin'] },
    { exclude: isFilamentFile, presets: ['nativewind/babel'] },
  ],
};
