import { button, quickGame, saveResult, score, shown } from './scoring';
import { expect, expectAccessible, test, VIEWPORTS } from './support';
import {
  broadcast,
  enterCode,
  expectInApp,
  expectOnPage,
  liveGame,
  openBroadcast,
  pointCameraAt,
} from './watching';

const NAMES = ['Ana', 'Ben', 'Cy', 'Dee'];
const NO_LIVE_GAME = 'No live game with that code.';
const KEEP_CODE = { name: 'Keep this code for my next game' };

test('a new user scores a whole game, partly offline, and others watch it to the finish', async ({
  newDevice,
}) => {
  const keeper = await newDevice();
  await quickGame(keeper, NAMES);
  await button(keeper, 'Broadcast').click();
  await button(keeper, 'Sign in to share live').click();
  await keeper.getByRole('radio', { name: 'I’m new' }).click();
  await keeper.getByRole('textbox', { name: 'Name' }).fill('Ana');
  await keeper.getByRole('textbox', { name: 'Email' }).fill('keeper@example.com');
  await keeper.getByRole('textbox', { name: 'Password' }).fill('a long test password');
  await button(keeper, 'Create account').click();
  await button(keeper, 'Add to my account').click();
  await expect(shown(keeper, 'Synced')).toBeVisible();
  const code = await broadcast(keeper);

  const tv = await newDevice({ path: '/live' });
  await enterCode(tv, code);
  const phone = await newDevice();
  await button(phone, 'Join').click();
  await enterCode(phone, ` ${code.slice(0, 3)} ${code.slice(3)} `.toLowerCase());
  const expectBoth = (lines: string[]) => Promise.all([expectOnPage(tv, lines), expectInApp(phone, lines)]);

  await score(keeper, 12, 0, 7, 21);
  await expectBoth(['Dee 21', 'Ana 12', 'Cy 7', 'Ben 0']);

  await keeper.context().setOffline(true);
  await score(keeper, 5, 30, '-4', 2);
  await expect(shown(keeper, /Offline.*4 waiting/)).toBeVisible();
  await expectBoth(['Dee 21', 'Ana 12', 'Cy 7', 'Ben 0']);
  await keeper.context().setOffline(false);
  await expectBoth(['Ben 30', 'Dee 23', 'Ana 17', 'Cy 3']);

  await score(keeper, '10+15', 1, 9, 3);
  await saveResult(keeper, 'Skip-Bo');
  await expectBoth(['Ana 42', 'Ben 31', 'Dee 26', 'Cy 12']);
  for (const page of [tv, phone]) {
    await expect(page.getByRole('heading', { name: 'Skip-Bo' })).toBeVisible();
    await expect(shown(page, 'Game over · Ana won')).toBeVisible();
  }
});

test('Broadcast gives a link and a QR code that scans, and Stop ends it for everyone', async ({
  newDevice,
  server,
}) => {
  const keeper = await newDevice({ signedInAs: await server.signUp('Ana') });
  await quickGame(keeper);
  await score(keeper, 9);
  const code = await openBroadcast(keeper);
  await expect(shown(keeper, 'This link works only on this computer')).toBeVisible();
  await expectAccessible(keeper);
  const tv = await newDevice({ path: (await shown(keeper, `/live?code=${code}`).textContent()) ?? '' });
  await expect(tv.getByText('LIVE', { exact: true })).toBeVisible();

  const phone = await newDevice({ path: '/app/join' });
  await pointCameraAt(
    phone,
    await keeper.getByRole('img', { name: 'QR code for the live page' }).screenshot(),
  );
  await button(phone, 'Scan a QR code').click();
  await expect(phone.getByRole('button', { name: 'Player 1: total 9' })).toBeVisible();

  await button(keeper, 'Stop').click();
  for (const page of [tv, phone]) await expect(shown(page, 'This broadcast has ended.')).toBeVisible();
  await tv.reload();
  await expect(tv.getByRole('alert')).toHaveText(NO_LIVE_GAME);
  expect(await openBroadcast(keeper)).not.toBe(code);
});

test('offline, Broadcast says so and starts on a second try', async ({ newDevice, server }) => {
  const keeper = await newDevice({ signedInAs: await server.signUp('Ana') });
  await quickGame(keeper);
  await keeper.context().setOffline(true);
  await button(keeper, 'Broadcast').click();
  await expect(keeper.getByRole('alert')).toContainText('Could not reach the server');
  await keeper.context().setOffline(false);
  await button(keeper, 'Try again').click();
  await expect(keeper.getByRole('heading', { name: /^Live code/ })).toHaveText(/^[A-Z]{6}$/);
});

test('a kept code moves on from a finished game only, and a failure is told', async ({
  newDevice,
  server,
}) => {
  const keeper = await newDevice({ signedInAs: await server.signUp('Ana') });
  await quickGame(keeper, ['Ana', 'Ben']);
  await score(keeper, 5, 3);
  const code = await openBroadcast(keeper);
  await keeper.getByRole('switch', KEEP_CODE).click();
  await button(keeper, 'Close').click();
  const firstGame = keeper.url();
  const tv = await newDevice({ path: `/live?code=${code}` });
  const players = tv.getByRole('listitem').filter({ hasText: /Ana|Ben/ });

  await button(keeper, 'Back').click();
  await quickGame(keeper);
  expect(await broadcast(keeper)).not.toBe(code);
  await expect(players).toHaveText([/Ana.*5$/, /Ben.*3$/]);

  await keeper.goto(firstGame);
  await saveResult(keeper);
  await button(keeper, 'Play Again').click();
  await expect(shown(keeper, `Still live on code ${code}`)).toBeVisible();
  await score(keeper, 1, 8);
  await expect(players).toHaveText([/Ben.*8$/, /Ana.*1$/]);

  await saveResult(keeper);
  await keeper.context().setOffline(true);
  await button(keeper, 'Play Again').click();
  await expect(shown(keeper, 'Your live code could not move to this game')).toBeVisible();
  await keeper.context().setOffline(false);
  expect(await openBroadcast(keeper)).toBe(code);
  await expect(keeper.getByRole('switch', KEEP_CODE)).toBeChecked();
  await expect(players).toHaveText([/Ana.*0$/, /Ben.*0$/]);
});

test('Join falls back to typing without a camera, and says what is wrong with a code', async ({
  newDevice,
  server,
}) => {
  const game = await liveGame(server, NAMES);
  const phone = await newDevice({ path: '/app/join' });
  await phone.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await button(phone, 'Scan a QR code').click();
  await expect(shown(phone, 'Camera access is off')).toBeVisible();
  await expect(phone.getByRole('textbox', { name: 'Live code' })).toBeFocused();

  await enterCode(phone, 'ABC');
  await expect(phone.getByRole('alert')).toHaveText('A code is 6 letters, with no I or O.');
  await enterCode(phone, 'ZZZZZZ');
  await expect(phone.getByRole('alert')).toHaveText(NO_LIVE_GAME);
  await expectAccessible(phone);
  await enterCode(phone, `Follow Quick Game live: ${server.url}/live?code=${game.code}`);
  await expectInApp(phone, ['Ana 0', 'Ben 0', 'Cy 0', 'Dee 0']);
});

test('Join opens a group’s invite', async ({ newDevice, server }) => {
  const { token } = await server.signUp('Ana');
  await server.call('POST', '/groups', { token, body: { id: 'friday', name: 'Friday Table' } });
  const { inviteToken } = await server.call('POST', '/groups/friday/rotate-token', { token, body: {} });
  const phone = await newDevice({ path: '/app/join' });
  await enterCode(phone, `${server.url}/app/invite#friday.${inviteToken}`);
  await expect(shown(phone, 'Friday Table').first()).toBeVisible();
});

test('a claim by code puts the column first and the result in the claimer’s history', async ({
  newDevice,
  server,
}) => {
  const game = await liveGame(server, NAMES, 'hearts');
  await game.round(1, [1, 5, 7, 13]);
  const path = `/app/watch/${game.code}`;
  const signedInAs = await server.signUp('Cy');
  const [cy, tablet] = [await newDevice({ path, signedInAs }), await newDevice({ path, signedInAs })];
  await cy.getByRole('button', { name: 'Cy: total' }).click();
  await button(cy, 'This is me').click();
  for (const page of [cy, tablet])
    await expect(page.getByRole('button', { name: /^Cy: total.*, You$/ })).toBeVisible();
  await expectInApp(cy, ['Cy 7', 'Ana 1', 'Ben 5', 'Dee 13']);
  await cy.reload();
  await expectInApp(cy, ['Cy 7', 'Ana 1', 'Ben 5', 'Dee 13']);
  await expectAccessible(cy);

  const other = await newDevice({ path, signedInAs: await server.signUp('Eve') });
  await expectInApp(other, ['Ana 1', 'Ben 5', 'Cy 7', 'Dee 13']);
  await other.getByRole('button', { name: 'Cy: total' }).click();
  await expect(shown(other, 'This column is already claimed')).toBeVisible();

  await game.play({ kind: 'finish' });
  await button(cy, 'Back').click();
  await expect(cy.getByRole('button', { name: /Hearts.*Ana won/ })).toBeVisible();
});

test('a guest’s claim reorders their own screen and tells no one', async ({ newDevice, server }) => {
  const game = await liveGame(server, NAMES);
  await game.round(1, [4, 3, 2, 1]);
  const guest = await newDevice({ path: `/app/watch/${game.code}` });
  await guest.getByRole('button', { name: 'Dee: total' }).click();
  await button(guest, 'This is me').click();
  await expectInApp(guest, ['Dee 1', 'Ana 4', 'Ben 3', 'Cy 2']);
  await expect(guest.getByRole('button', { name: /, You$/ })).toBeHidden();
  const { board } = await server.call('GET', `/live/${game.code}`);
  expect(board.columns[3]).toMatchObject({ label: 'Dee', claimed: false });

  await guest.getByRole('button', { name: 'Dee: total' }).click();
  await button(guest, 'This is not me').click();
  await expectInApp(guest, ['Ana 4', 'Ben 3', 'Cy 2', 'Dee 1']);
});

test('on its side, a phone shows the QR code, the link and Stop together', async ({ newDevice, server }) => {
  const keeper = await newDevice({ signedInAs: await server.signUp('Ana'), viewport: VIEWPORTS.landscape });
  await quickGame(keeper);
  await button(keeper, 'Broadcast').click();
  const qrCode = keeper.getByRole('img', { name: 'QR code for the live page' });
  for (const part of [qrCode, button(keeper, 'Send link'), button(keeper, 'Stop')]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
});
