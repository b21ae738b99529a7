const { default: config } = require('../tailwind.config');

module.exports = { ...config, content: { relative: true, files: ['../{src,dev}/**/*.{ts,tsx}'] } };
