const { existsSync } = require('node:fs');
const path = require('node:path');

const ifPresent = (name) => (existsSync(path.join(__dirname, name)) ? `./${name}` : undefined);

/** Each platform's Firebase file, if it is there. Without it, a build leaves Firebase out. */
module.exports = {
  android: ifPresent('google-services.json'),
  ios: ifPresent('GoogleService-Info.plist'),
};
