if (!process.env.REDIS_URL) {
  throw new Error('Set REDIS_URL to a running Redis server, such as redis://127.0.0.1:6379');
}

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/relay'],
  testMatch: ['<rootDir>/relay/test/redis.test.ts'],
  testTimeout: 60_000,
};
