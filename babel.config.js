// The compiler would cache a call that reads the clock, so a function opts in with 'use memo'.
const reactCompiler = { compilationMode: 'annotation', panicThreshold: 'all_errors' };

module.exports = {
  presets: [
    ['babel-preset-expo', { jsxImportSource: 'nativewind', 'react-compiler': reactCompiler }],
    'nativewind/babel',
  ],
};
