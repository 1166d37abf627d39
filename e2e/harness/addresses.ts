/** Distinct from the development ports, so that both stacks can run at once. */
export const E2E_PORTS = { API_PORT: 8150, PREVIEW_PORT: 8151, STUB_PORT: 8152 };

/** Setting E2E_APP_URL and E2E_API_URL tests a stack that is already running. */
export const USES_RUNNING_STACK = Boolean(process.env.E2E_APP_URL);
export const APP_URL = process.env.E2E_APP_URL || `http://localhost:${E2E_PORTS.PREVIEW_PORT}`;
export const API_URL = process.env.E2E_API_URL || `http://localhost:${E2E_PORTS.API_PORT}`;
