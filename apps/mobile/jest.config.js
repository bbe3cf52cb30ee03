const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship only as ES modules, which Jest needs compiled.
const ES_MODULES =
  '@sentry|@shopify/flash-list|@noble|lucide-react-native|htmlparser2|dom[a-z-]+|entities|markdown-it|get-east-asian-width';
const [unlessCompiled, ...otherPatterns] = transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [unlessCompiled.replace('(?!(', `(?!(${ES_MODULES}|`), ...otherPatterns],
  testTimeout: 180_000,
};
