const nodeProject = {
  displayName: 'node',
  roots: ['packages', 'apps/backend', 'tests', 'scripts'].map((folder) => `<rootDir>/${folder}`),
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These ship as ES modules only.
  transformIgnorePatterns: ['node_modules/(?!(ky|p-limit|stemmer|yocto-queue)/)'],
};

module.exports = { testTimeout: 60_000, projects: [nodeProject] };
