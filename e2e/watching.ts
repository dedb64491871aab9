import type { Page } from '@playwright/test';

import { button } from './scoring';
import { expect, type TestServer } from './support';

let games = 0;

/** Opens Broadcast on a keeper's board, and gives the code with the dialog still open. */
export async function openBroadcast(keeper: Page) {
  await keeper.getByRole('button', { name: /^Broadcast/ }).click();
  return (await keeper.getByRole('heading', { name: /^Live code/ }).textContent()) ?? '';
}

export async function broadcast(keeper: Page) {
  const code = await openBroadcast(keeper);
  await button(keeper, 'Close').click();
  return code;
}

/** A broadcast game kept through the API. Its columns have the ids c0, c1 and so on. */
export async function liveGame(server: TestServer, names: string[], gameType?: string) {
  const { token } = await server.signUp('Keeper');
  const id = `live-${++games}`;
  let count = 0;
  const play = (...drafts: object[]) => {
    const entries = drafts.map((draft) => ({
      ...draft,
      id: `e${++count}`,
      updatedAt: Date.now() + count,
      deviceId: 'api',
    }));
    return server.call('POST', `/games/${id}/entries`, { token, body: { entries } });
  };
  await server.call('POST', '/games', { token, body: { id, gameType } });
  await play(...names.map((label, at) => ({ kind: 'column', columnId: `c${at}`, label })));
  const { code } = await server.call('POST', `/games/${id}/broadcast`, { token, body: {} });
  return {
    code: code as string,
    play,
    round: (round: number, values: number[]) =>
      play(...values.map((value, at) => ({ kind: 'score', columnId: `c${at}`, round, value }))),
    stop: () => server.call('DELETE', `/games/${id}/broadcast`, { token }),
  };
}

/** Types into the code field of Join or of the live page. */
export async function enterCode(page: Page, typed: string) {
  await page.getByRole('textbox', { name: 'Live code' }).fill(typed);
  await button(page, 'Watch').click();
}

/** The live page's standings, each as "name total". */
export function expectOnPage(page: Page, lines: string[]) {
  const read = () =>
    page
      .getByRole('listitem')
      .evaluateAll((items) =>
        items.map((item) => [...item.querySelectorAll('b')].map((b) => b.textContent).join(' ')),
      );
  return expect.poll(read).toEqual(lines);
}

/** The Watch screen's standings, each as "name total". */
export function expectInApp(page: Page, lines: string[]) {
  const read = async () => {
    const labels = await page
      .getByRole('button', { name: ': total ' })
      .evaluateAll((cards) => cards.map((card) => card.getAttribute('aria-label') ?? ''));
    return labels.map((label) => label.replace(/: total (\S+?)(, .*)?$/, ' $1'));
  };
  return expect.poll(read).toEqual(lines);
}

/** Counts the sounds that the page starts. Call it before the page loads. */
export async function listen(page: Page, heard: string[]) {
  await page.exposeFunction('noteSound', (file: string) => heard.push(/bust|double/.exec(file)?.[0] ?? file));
  await page.addInitScript(`{
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () { noteSound(this.src); return play.call(this); };
  }`);
}

/** Puts a picture in front of the page's camera. */
export function pointCameraAt(page: Page, png: Buffer) {
  return page.evaluate(
    async (bytes) => {
      const picture = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 480 });
      setInterval(() => canvas.getContext('2d')?.drawImage(picture, 0, 0, 480, 480), 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    [...png],
  );
}
