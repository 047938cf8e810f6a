// NativeWind injects the styles only when Metro runs in the project root, and Tailwind reads its configuration there.
module.exports = { ...require('../../tailwind.config'), content: ['../../src/**/*.{ts,tsx}'] };
