/** Identity tokens for the fake Apple token verifier, which maps each token to one user. */
export const TEST_IDENTITY_TOKENS = {
  empty: 'dev-empty-account',
  demo: 'dev-demo-account',
} as const;
