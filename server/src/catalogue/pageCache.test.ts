import { expect, it, onTestFinished, vi } from "vitest";

import { PageCache } from "./pageCache";

const PAGE = { revision: null, isSnapshot: true, shards: [], nextShardIndex: null };

it("builds a page once for concurrent requests", async () => {
  const cache = new PageCache();
  const buildPage = vi.fn(() => PAGE);

  await Promise.all([cache.getBody("key", buildPage), cache.getBody("key", buildPage)]);

  expect(buildPage).toHaveBeenCalledTimes(1);
});

it("releases its pages after two minutes without a request", async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const cache = new PageCache();
  const buildPage = vi.fn(() => PAGE);
  await cache.getBody("key", buildPage);

  vi.advanceTimersByTime(120_000);
  await cache.getBody("key", buildPage);

  expect(buildPage).toHaveBeenCalledTimes(2);
});
