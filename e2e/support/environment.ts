/** Test runs with different `TEST_INSTANCE` values (0 to 7) have separate backends. */
export const TEST_INSTANCE = Number(process.env.TEST_INSTANCE ?? 0);

export const BACKEND_ENVIRONMENT = {
  TEST_DATABASE_NAME: `dropline_e2e_${TEST_INSTANCE}`,
  TEST_REDIS_DATABASE: String(1 + TEST_INSTANCE),
  TEST_API_PORT: String(8100 + TEST_INSTANCE),
  TEST_INBOX_PORT: String(1180 + TEST_INSTANCE),
  TEST_SMTP_PORT: String(1125 + TEST_INSTANCE),
};

export const API_URL = `http://127.0.0.1:${BACKEND_ENVIRONMENT.TEST_API_PORT}`;
export const INBOX_URL = `http://127.0.0.1:${BACKEND_ENVIRONMENT.TEST_INBOX_PORT}`;
export const PREVIEW_PORT = 8182;
