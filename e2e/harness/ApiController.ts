import { setTimeout } from 'node:timers/promises';

import type { Page, Route } from '@playwright/test';

import { handleApiRequest } from '../../dev/stub-server/api';
import { encodeBody } from '../../dev/stub-server/encodeBody';
import { createJsonResponse, type StubResponse } from '../../dev/stub-server/messages';
import type { ScenarioName } from '../../dev/stub-server/weather/scenarios';
import { API_URL } from './addresses';

const WEATHER_PATH_PREFIXES = ['/forecast', '/observations', '/radar'];
const ERROR_CODES = { 404: 'not_found', 429: 'rate_limited', 503: 'source_unavailable' };
const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'retry-after',
};

type RemoveRoute = () => Promise<void>;

/**
 * Alters the API's answers for one page; other requests reach the real server. The latest call
 * for a path takes precedence, and each returns a function that undoes it.
 */
export class ApiController {
  private clockOffsetMs = 0;

  constructor(private readonly page: Page) {}

  /** Sets the running clock of the page and of `useScenario` to the ISO 8601 `time`. */
  async setClock(time: string): Promise<void> {
    this.clockOffsetMs = Date.parse(time) - Date.now();
    await this.page.clock.setSystemTime(time);
    // The app corrects its clock from the Date header. A context's route runs after the page's.
    await this.page.context().route(`${API_URL}/**`, async (route) => {
      const response = await route.fetch();
      const date = new Date(this.getTime()).toUTCString();
      await route.fulfill({ response, headers: { ...response.headers(), date } });
    });
  }

  /** Answers forecasts, observations and radar from the stand-in's API role. */
  async useScenario(scenario: ScenarioName): Promise<RemoveRoute> {
    return this.addRoute(WEATHER_PATH_PREFIXES, (route) => {
      const request = route.request();
      const now = this.getTime();
      const response = handleApiRequest({
        method: request.method(),
        url: request.url(),
        now,
        scenario,
      });
      return fulfillRoute(route, response);
    });
  }

  respond(pathPrefix: string, json: unknown): Promise<RemoveRoute> {
    return this.addRoute([pathPrefix], (route) => fulfillRoute(route, createJsonResponse(json)));
  }

  fail(pathPrefix: string, status: keyof typeof ERROR_CODES = 503): Promise<RemoveRoute> {
    const error = { code: ERROR_CODES[status], message: `Injected status ${status}` };
    return this.addRoute([pathPrefix], (route) =>
      fulfillRoute(route, createJsonResponse(error, status)),
    );
  }

  dropConnection(pathPrefix: string): Promise<RemoveRoute> {
    return this.addRoute([pathPrefix], (route) => route.abort('internetdisconnected'));
  }

  delay(pathPrefix: string, delayMs: number): Promise<RemoveRoute> {
    return this.addRoute([pathPrefix], async (route) => {
      await setTimeout(delayMs, null, { ref: false });
      await route.fallback();
    });
  }

  private getTime(): number {
    return Date.now() + this.clockOffsetMs;
  }

  private async addRoute(
    pathPrefixes: string[],
    handleRoute: (route: Route) => Promise<void>,
  ): Promise<RemoveRoute> {
    const matchesUrl = ({ href }: URL): boolean =>
      pathPrefixes.some((pathPrefix) => href.startsWith(API_URL + pathPrefix));
    await this.page.route(matchesUrl, handleRoute);
    return () => this.page.unroute(matchesUrl, handleRoute);
  }
}

function fulfillRoute(route: Route, response: StubResponse): Promise<void> {
  const headers = { ...response.headers, ...CORS_HEADERS };
  return route.fulfill({ status: response.status, headers, body: encodeBody(response) });
}
