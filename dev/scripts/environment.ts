import type { Ports } from './ports';

export type Environment = Record<string, string | undefined>;

/** Returns the server's settings for development. Values in `environment` take precedence. */
export function createServerEnvironment(
  environment: Environment,
  ports: Omit<Ports, 'PHONE_PORT'>,
): Record<string, string> {
  const stubUrl = `http://127.0.0.1:${ports.STUB_PORT}`;
  return {
    DJANGO_DEBUG: 'true',
    PYTHONUNBUFFERED: '1',
    DATABASE_URL: environment.DATABASE_URL || 'postgres:///kazeyomi',
    FORECAST_SOURCE_URL: environment.FORECAST_SOURCE_URL || `${stubUrl}/open-meteo`,
    JMA_SOURCE_URL: environment.JMA_SOURCE_URL || `${stubUrl}/jma`,
    PREVIEW_ORIGIN: `http://localhost:${ports.PREVIEW_PORT}`,
  };
}

export function createAppEnvironment(
  environment: Environment,
  ports: Omit<Ports, 'PHONE_PORT'>,
  apiHost: string,
): Record<string, string> {
  return {
    EXPO_PUBLIC_API_URL: `http://${apiHost}:${ports.API_PORT}`,
    EXPO_PUBLIC_USES_SAMPLE_DATA: String(usesSampleData(environment, ports)),
  };
}

/** Is true when either source is the stand-in, by default or by an explicit address. */
export function usesSampleData(environment: Environment, ports: Pick<Ports, 'STUB_PORT'>): boolean {
  const stubUrlPattern = new RegExp(`^http://(127\\.0\\.0\\.1|localhost):${ports.STUB_PORT}/`);
  const sourceUrls = [environment.FORECAST_SOURCE_URL, environment.JMA_SOURCE_URL];
  return sourceUrls.some((url) => !url || stubUrlPattern.test(url));
}
