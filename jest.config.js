// Its clocks change at midnight, which is the hardest case for date sections.
process.env.TZ = 'America/Santiago';

const ESM_PACKAGES = [
  '@exodus/bytes',
  '@shopify/flash-list',
  'github-slugger',
  'lucide-react-native',
  'marked',
  'sonner-native',
].join('|');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const rules = {
  displayName: 'rules',
  testMatch: ['<rootDir>/test/{rules,library}/**/*.test.ts'],
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}))`],
  moduleNameMapper,
};

const phone = (system) => {
  const preset = require(`jest-expo/${system}/jest-preset`);
  const [packages, ...others] = preset.transformIgnorePatterns;
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  const babel = [transformer, { ...options, plugins: ['./test/phone/requireContext.js'] }];
  return {
    preset: `jest-expo/${system}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/test/phone/setup.js'],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ESM_PACKAGES}|`), ...others],
    moduleNameMapper,
  };
};

module.exports = { testTimeout: 120_000, projects: [rules, phone('android'), phone('ios')] };
