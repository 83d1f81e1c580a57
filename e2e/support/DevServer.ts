import assert from 'node:assert';
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { expect, type TestInfo } from '@playwright/test';
import axios from 'axios';
import getPort from 'get-port';

export const DEV_SERVER_BINARY = path.resolve('build/dev-server');

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/needlebook_dev';
const START_TIMEOUT_MS = 60_000;

export interface Delivery {
  id: string;
  channel: 'email' | 'whatsapp';
  to: string;
  body: string;
  replyTo: string;
  providerId: string;
  subject: string;
  unsubscribeUrl?: string;
}

/** One process of server/dev on an empty database, and its dev controls. */
export class DevServer {
  private constructor(
    readonly url: string,
    private readonly child: ChildProcess,
  ) {}

  static async start(
    testInfo: TestInfo,
    hasDemoData: boolean,
  ): Promise<DevServer> {
    const databaseUrl = new URL(
      process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    );
    databaseUrl.pathname += `_e2e_${testInfo.parallelIndex}`;
    const address = `127.0.0.1:${await getPort()}`;
    const url = `http://${address}`;

    const child = spawn(
      DEV_SERVER_BINARY,
      ['-reset', `-demo-data=${hasDemoData}`],
      {
        env: {
          ...process.env,
          DATABASE_URL: databaseUrl.href,
          DATABASE_MAX_CONNECTIONS: '8',
          HTTP_ADDR: address,
          PUBLIC_URL: url,
          MEDIA_DIR: testInfo.outputPath('media'),
          LIMIT_SUBMISSIONS_PER_MINUTE: '1000',
        },
      },
    );
    const log = createWriteStream(testInfo.outputPath('server.log'));
    child.stdout.pipe(log, { end: false });
    child.stderr.pipe(log);

    const server = new DevServer(url, child);
    try {
      await expect(
        () => axios.get(`${url}/readyz`),
        `server/dev is ready; see ${log.path}`,
      ).toPass({ intervals: [100], timeout: START_TIMEOUT_MS });
    } catch (error) {
      await server.stop();
      throw error;
    }
    return server;
  }

  async stop(): Promise<void> {
    if (this.child.kill('SIGKILL')) {
      await once(this.child, 'exit');
    }
  }

  /** Moves the clock of the server, and resolves after the due jobs have run. */
  async setClock(now: string): Promise<void> {
    await axios.put(`${this.url}/dev/clock`, { now });
  }

  async setChannelMode(mode: 'accept' | 'refuse'): Promise<void> {
    await axios.put(`${this.url}/dev/channel`, { mode });
  }

  async listDeliveries(recipient: string): Promise<Delivery[]> {
    const response = await axios.get<{ items: Delivery[] }>(
      `${this.url}/dev/deliveries`,
    );
    return response.data.items.filter(delivery => delivery.to === recipient);
  }

  /** Waits for a delivery to `recipient` whose body matches, and returns the newest. */
  async waitForDelivery(
    recipient: string,
    bodyPattern: RegExp,
  ): Promise<Delivery> {
    const findDelivery = async () =>
      (await this.listDeliveries(recipient))
        .filter(({ body }) => bodyPattern.test(body))
        .at(-1);
    await expect
      .poll(findDelivery, `a delivery to ${recipient} matches ${bodyPattern}`)
      .toBeDefined();
    const delivery = await findDelivery();
    assert(delivery);
    return delivery;
  }

  /** Waits for a delivery with a link under `pathPrefix`, such as "/offers/", and returns the link. */
  waitForLink(recipient: string, pathPrefix: string): Promise<string> {
    return this.waitForText(
      recipient,
      new RegExp(`${this.url}${pathPrefix}\\S+`),
    );
  }

  waitForCode(recipient: string): Promise<string> {
    return this.waitForText(recipient, /(?<=Your code: )\d{6}/);
  }

  private async waitForText(
    recipient: string,
    pattern: RegExp,
  ): Promise<string> {
    const text = pattern.exec(
      (await this.waitForDelivery(recipient, pattern)).body,
    )?.[0];
    assert(text);
    return text;
  }
}
