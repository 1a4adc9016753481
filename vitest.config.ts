import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,dev/server,tools}/**/*.test.ts'],
    // Generous, since tests recognize text and start servers, on machines of any speed.
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 120_000 } },
  },
});
