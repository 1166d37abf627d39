import { createAppEnvironment, createServerEnvironment, type Environment } from './environment';
import type { Ports } from './ports';
import { PYTHON_PATH } from './serverPaths';

export interface ProcessSpecification {
  name: string;
  command: string;
  env: Record<string, string>;
}

export function listProcesses(
  environment: Environment,
  ports: Ports,
  networkAddress: string,
): ProcessSpecification[] {
  const serverEnvironment = createServerEnvironment(environment, ports);
  const celeryCommand = `${PYTHON_PATH} -m celery --workdir server --app config`;
  const jobProcesses = [
    { name: 'worker', command: `${celeryCommand} worker --concurrency 2`, env: serverEnvironment },
    { name: 'beat', command: `${celeryCommand} beat`, env: serverEnvironment },
  ];

  return [
    {
      name: 'stand-in',
      command: 'tsx dev/stub-server/main.ts',
      env: { STUB_PORT: String(ports.STUB_PORT) },
    },
    {
      name: 'api',
      // The phone connects over the local network.
      command: `${createApiCommand('0.0.0.0', ports.API_PORT)} --reload --reload-dir server`,
      env: serverEnvironment,
    },
    ...(environment.REDIS_URL ? jobProcesses : []),
    {
      name: 'phone',
      command: `expo start dev/phone --dev-client --port ${ports.PHONE_PORT}`,
      env: {
        ...createAppEnvironment(environment, ports, networkAddress),
        REACT_NATIVE_PACKAGER_HOSTNAME: networkAddress,
      },
    },
    {
      name: 'preview',
      command: `expo start dev/preview --web --localhost --port ${ports.PREVIEW_PORT}`,
      env: { ...createAppEnvironment(environment, ports, 'localhost'), BROWSER: 'none' },
    },
  ];
}

/** Serves over ASGI, which the /updates WebSocket needs. */
export function createApiCommand(host: string, port: number): string {
  const options = `--host ${host} --port ${port} --timeout-graceful-shutdown 2`;
  return `${PYTHON_PATH} -m uvicorn --app-dir server ${options} config.asgi:application`;
}
