const path = require('node:path');
const { readBuildSettings, validateBuildSettings } = require('./buildSettings');

const PHONE_ENTRY_PATH = path.resolve(__dirname, '../index.js');

/** Babel plugin that inlines the build settings into the phone entry point. */
module.exports = function inlineBuildSettings({ types }) {
  return {
    name: 'inline-build-settings',
    visitor: {
      Program(program, { filename, file }) {
        if (filename !== PHONE_ENTRY_PATH) {
          return;
        }
        const settings = readBuildSettings();
        const isRelease = file.opts.envName !== 'development';
        validateBuildSettings(settings, { isRelease });

        program.traverse({
          MemberExpression(expression) {
            const { name } = expression.node.property;
            if (
              Object.hasOwn(settings, name) &&
              expression.matchesPattern(`process.env.${name}`)
            ) {
              expression.replaceWith(types.stringLiteral(settings[name]));
            }
          },
        });
      },
    },
  };
};
