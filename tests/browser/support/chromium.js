const { execSync } = require('node:child_process');

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, hasTouch: true };

const chromiumOptions = () => ({
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
  args: ['--disable-quic'],
});

module.exports = { chromiumOptions, PHONE };
