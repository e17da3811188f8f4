module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/relay'],
  testMatch: ['<rootDir>/relay/test/redis.test.ts'],
  testTimeout: 60_000,
};
