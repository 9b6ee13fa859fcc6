import { execSync } from 'node:child_process';

// The defaults differ from those of `npm run dev`, so that both can run at once.
export const appPort = process.env.E2E_APP_PORT ?? '8102';
export const apiPort = process.env.E2E_API_PORT ?? '8104';
export const controlPort = process.env.E2E_CONTROL_PORT ?? '8105';
export const databaseName = process.env.E2E_DATABASE_NAME ?? 'sayso_e2e';
export const redisIndex = process.env.E2E_REDIS_INDEX ?? '1';

export const appUrl = `http://localhost:${appPort}`;
export const apiUrl = `http://localhost:${apiPort}`;
export const controlUrl = `http://localhost:${controlPort}`;

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser || true').toString().trim();
  if (!path) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return path;
}
