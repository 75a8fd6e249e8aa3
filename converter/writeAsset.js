// Xcode, Gradle and `npm run bundle` run this script. Both native builds then package assets/.
const fs = require('node:fs');
const path = require('node:path');
const { buildPage } = require('./buildPage');

const OUTPUT_PATH = path.join(__dirname, '../assets/converter/index.html');

buildPage().then(html => {
  fs.mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  fs.writeFileSync(OUTPUT_PATH, html);
  console.log(`converter: ${(html.length / 1e6).toFixed(1)} MB of HTML`);
});
