// These packages ship ES modules or untranspiled source under the `react-native` export condition.
const untranspiledPackages = [
  '@noble/hashes',
  '@notifee/react-native',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
];

const baseProject = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  clearMocks: true,
};

function createPlatformProject(platform) {
  return {
    ...baseProject,
    displayName: platform,
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    testPathIgnorePatterns: ['<rootDir>/test/app/logic/'],
  };
}

module.exports = {
  projects: [
    {
      ...baseProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/app/logic/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
