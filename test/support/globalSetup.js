const { execSync } = require('node:child_process');

// A separate process, because Jest does not resolve the `@/` alias in its global setup.
module.exports = () => execSync('npm run --silent build:runtime', { stdio: 'inherit' });
