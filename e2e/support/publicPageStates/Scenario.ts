import type { Page } from '@playwright/test';
import type { Artist } from '../Artist';
import type { DevServer } from '../DevServer';

export interface ScenarioContext {
  page: Page;
  server: DevServer;
  artist: Artist;
  /** Waits until `page` shows `expectedText`, then hands it to the inspector as the state `name`. */
  reportState(name: string, expectedText: string | RegExp): Promise<void>;
}

/** Takes `page` through related states of the public pages, and reports each. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
