// These ship only as ES modules, which Jest needs compiled.
const ES_MODULES = '@sentry|@shopify/flash-list|@noble|lucide-react-native|htmlparser2|dom[a-z-]+|entities|markdown-it';

function onPhone(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [unlessCompiled, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/*.test.tsx'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [unlessCompiled.replace('(?!(', `(?!(${ES_MODULES}|`), ...otherPatterns],
  };
}

module.exports = {
  projects: [
    onPhone('ios'),
    onPhone('android'),
    { displayName: 'build', testMatch: ['<rootDir>/test/*.test.js'], transform: {} },
  ],
  testTimeout: 180_000,
};
