import { writeFile } from 'node:fs/promises';

import { PNG } from 'pngjs';

import {
  addPlayers,
  backToGroup,
  createAccount,
  expectRoster,
  field,
  inDialog,
  quickGameInGroup,
  seedGroup,
  tab,
  writeRules,
} from './groupSteps';
import { button, saveResult, score, shown } from './scoring';
import { expect, expectAccessible, test, TestServer, VIEWPORTS } from './support';

/** A screenshot as one grey frame of the video that Chromium's fake camera plays. */
function asVideo(screenshot: Buffer) {
  const { width, height, data } = PNG.sync.read(screenshot);
  const brightness = Uint8Array.from({ length: width * height }, (_, pixel) => data[pixel * 4 + 1]!);
  const noColour = Buffer.alloc((width * height) / 2, 128);
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), brightness, noColour]);
}

test('a new user scans the QR code on the owner’s screen, and is on the roster of both devices', async ({
  newDevice,
  server,
  playwright,
  launchOptions,
}, testInfo) => {
  const viewport = { width: 400, height: 800 };
  const owner = await newDevice({ signedInAs: await server.signUp('Ana'), path: '/app/groups', viewport });
  await expect(shown(owner, 'Gather your table')).toBeVisible();
  await expectAccessible(owner);
  await button(owner, 'New group').click();
  await field(owner, 'Group name').fill('Friday Table');
  await button(owner, 'Create group').click();
  await button(owner, 'Invite').click();
  await expect(owner.getByRole('img', { name: 'QR code for the invite' })).toBeVisible();
  await expectAccessible(owner);
  const video = testInfo.outputPath('invite.y4m');
  await writeFile(video, asVideo(await owner.screenshot()));
  await button(owner, 'Close').click();

  const args = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`];
  const browser = await playwright.chromium.launch({ ...launchOptions, args });
  try {
    const newcomer = await browser.newPage({ viewport, permissions: ['camera'], serviceWorkers: 'block' });
    await newcomer.goto(`${server.url}/app/groups`);
    await button(newcomer, 'Join').click();
    await button(newcomer, 'Scan a QR code').click();
    await expect(newcomer.getByRole('heading', { name: 'Join Friday Table?' })).toBeVisible();
    await button(newcomer, 'Sign in and join').click();
    await createAccount(newcomer, 'Ben');

    await expectRoster(newcomer, ['Ben (you), Member, 0 wins', 'Ana, Owner, 0 wins']);
    await expectRoster(owner, ['Ana (you), Owner, 0 wins', 'Ben, Member, 0 wins']);
    await addPlayers(newcomer, 'Cy');
    await expectRoster(owner, ['Ana (you), Owner, 0 wins', 'Ben, Member, 0 wins', 'Cy, No account, 0 wins']);
  } finally {
    await browser.close();
  }
});

test('an invite link without an account: say who you are, sign up, inherit the history', async ({
  newDevice,
  server,
}) => {
  const ana = await server.signUp('Ana');
  const group = await seedGroup(server, ana, [], ['Benji', 'Cy']);
  await group.addGame({ Benji: 3, Cy: 23 });
  const urls: string[] = [];
  const page = await newDevice({
    path: group.invitePath,
    prepare: (fresh) => fresh.on('request', (request) => urls.push(request.url().replace(/#.*/, ''))),
  });
  await page.getByRole('radio', { name: 'Benji' }).click();
  await expectAccessible(page);
  await button(page, 'Sign in and join as Benji').click();
  await createAccount(page, 'Ben');
  await expectRoster(page, ['Benji (you), Member, 1 win', 'Ana, Owner, 0 wins', 'Cy, No account, 0 wins']);
  expect([...urls, page.url()].filter((url) => url.includes(group.inviteToken))).toEqual([]);

  await page.goto(group.invitePath);
  await expect(shown(page, 'You are already in Friday Table')).toBeVisible();
  await button(page, 'Open the group').click();

  const owner = await newDevice({ signedInAs: ana, path: `${group.path}/settings` });
  await button(owner, 'Manage Ben').click();
  await inDialog(owner, 'Change player').click();
  await inDialog(owner, 'A new player').click();
  await button(owner, 'Change player').click();
  await expectRoster(page, [
    'Ben (you), Member, 0 wins',
    'Ana, Owner, 0 wins',
    'Benji, No account, 1 win',
    'Cy, No account, 0 wins',
  ]);
});

test('an invite outlasts a reload during sign-up', async ({ newDevice, server }) => {
  const group = await seedGroup(server, await server.signUp('Ana'));
  const page = await newDevice({ path: group.invitePath });
  await button(page, 'Sign in and join').click();
  await expect(field(page, 'Email')).toBeVisible();
  await page.reload();
  await createAccount(page, 'Ben');
  await tab(page, 'Groups').click();
  await button(page, 'Open').click();
  await button(page, 'Join').click();
  await expectRoster(page, ['Ben (you), Member, 0 wins', 'Ana, Owner, 0 wins']);
  await button(page, 'Back').click();
  await expect(button(page, 'New group')).toBeVisible();
  await expect(shown(page, 'You have an invite to answer.')).toBeHidden();
});

test('an invite to another server says so, and that server is sent nothing', async ({
  newDevice,
  server,
}) => {
  const other = await TestServer.launch();
  try {
    const group = await seedGroup(other, await other.signUp('Zed'));
    const page = await newDevice({ signedInAs: await server.signUp('Ana'), path: '/app/groups' });
    const urls: string[] = [];
    page.on('request', (request) => urls.push(request.url()));
    await button(page, 'Join').click();
    await field(page, 'Live code').fill(`Join us: ${other.url}${group.invitePath}`);
    await page.keyboard.press('Enter');
    await expect(shown(page, 'This invite is for another server')).toBeVisible();
    expect(urls.filter((url) => url.startsWith(other.url) || url.includes(group.id))).toEqual([]);
  } finally {
    await other.dispose();
  }
});

test('a guest’s group comes along whole at sign-in', async ({ newDevice, server }) => {
  const page = await newDevice({ path: '/app/groups' });
  await button(page, 'New group').click();
  await field(page, 'Group name').fill('Cabin');
  await button(page, 'Create group').click();
  await addPlayers(page, 'Ben, Cy');
  await writeRules(page, 'Aces are low.');
  await quickGameInGroup(page, ['Me', 'Ben']);
  await score(page, 9, 4);
  await saveResult(page, 'Nertz');
  await backToGroup(page);
  await button(page, 'Invite').click();
  await inDialog(page, 'Sign in').click();
  await createAccount(page, 'Ana');
  await button(page, 'Add to my account').click();

  await button(page, 'Invite').click();
  const link = await shown(page, /\/app\/invite#/).innerText();
  const member = await newDevice({
    signedInAs: await server.signUp('Cy'),
    path: link.slice(link.indexOf('/app/')),
  });
  await button(member, 'Join as Cy').click();
  await expectRoster(member, ['Cy (you), Member, 0 wins', 'Ana, Owner, 1 win', 'Ben, No account, 0 wins']);
  await tab(member, 'House rules').click();
  await expect(shown(member, 'Aces are low.')).toBeVisible();
  await tab(member, 'History').click();
  await expect(member.getByRole('button', { name: /Nertz.*Ana won/ })).toBeVisible();
});

test('a removed member loses the group at once, keeps what they scored, and needs a new invite', async ({
  newDevice,
  server,
}) => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await seedGroup(server, ana, [ben]);
  const owner = await newDevice({ signedInAs: ana, path: `${group.path}/settings` });
  const member = await newDevice({ signedInAs: ben, path: group.path });
  await quickGameInGroup(member, ['Ben', 'Ana']);
  await score(member, 2, 1);
  await saveResult(member, 'Nertz');
  await backToGroup(member);
  await expect(shown(member, /^Synced$/)).toBeVisible();
  await button(member, 'Group settings').click();
  await expect(button(member, 'Manage Ben')).toBeVisible();
  await expect(button(member, 'Manage Ana')).toBeHidden();
  const removal = server.call('DELETE', `/groups/${group.id}/members/${ana.user.id}`, { token: ben.token });
  await expect(removal).rejects.toThrow('answered 403');

  await button(owner, 'Manage Ben').click();
  await inDialog(owner, 'Remove from group').click();
  await expectAccessible(owner);
  await button(owner, 'Remove').click();
  await expect(
    shown(member, 'You are no longer in Friday Table. You keep 1 game that you scored.'),
  ).toBeVisible();
  await expect(button(owner, 'Manage Ben')).toBeHidden();
  await expectAccessible(owner);
  await owner.goto(group.path);
  await expectRoster(owner, ['Ana (you), Owner, 0 wins', 'Ben, No account, 1 win']);

  await member.goto(group.invitePath);
  await expect(shown(member, 'This invite is no longer valid')).toBeVisible();
  const { inviteToken } = (await server.call('GET', `/groups/${group.id}`, { token: ana.token })).group;
  await member.goto(`/app/invite#${group.id}.${inviteToken}`);
  await button(member, 'Join as Ben').click();
  await expectRoster(member, ['Ben (you), Member, 1 win', 'Ana, Owner, 0 wins']);
});

test('the owner renames, replaces the invite, removes a game and passes the group on; then it is deleted', async ({
  newDevice,
  server,
}) => {
  const [ana, ben, cy] = [await server.signUp('Ana'), await server.signUp('Ben'), await server.signUp('Cy')];
  const group = await seedGroup(server, ana, [ben, cy]);
  await group.addGame({ Ana: 1, Ben: 2 }, { isFinished: false, keeper: ben });
  const owner = await newDevice({ signedInAs: ana, path: `${group.path}/settings` });
  const tablet = await newDevice({ signedInAs: cy, path: '/app/groups', viewport: VIEWPORTS.tablet });
  await expect(shown(tablet, 'Ben is scoring')).toBeVisible();
  await expectAccessible(tablet);

  await owner.getByRole('button', { name: /^Name/ }).click();
  await field(owner, 'Group name').fill('Sunday Table');
  await owner.context().setOffline(true);
  await button(owner, 'Save').click();
  await expect(owner.getByRole('alert')).toContainText('Could not reach the server');
  await owner.context().setOffline(false);
  await button(owner, 'Save').click();
  await expect(tablet.getByRole('heading', { name: 'Sunday Table' })).toBeVisible();

  await owner.getByRole('button', { name: 'Replace the invite' }).click();
  await button(owner, 'Replace').click();
  await expect(owner.getByRole('dialog')).toBeHidden();
  const latecomer = await newDevice({ path: group.invitePath });
  await expect(shown(latecomer, 'This invite is no longer valid')).toBeVisible();

  await owner.getByRole('button', { name: 'Games in progress' }).click();
  await button(owner, 'Remove Hearts from the group').click();
  await button(owner, 'Remove').click();
  await expect(shown(tablet, 'Ben is scoring')).toBeHidden();
  await owner.goto(`${group.path}/settings`);
  await expect(button(owner, 'Games in progress 0')).toBeVisible();

  await button(owner, 'Manage Cy').click();
  await inDialog(owner, 'Make owner').click();
  await button(owner, 'Make owner').click();
  await owner.getByRole('button', { name: 'Leave group' }).click();
  await button(owner, 'Leave').click();
  await expect(shown(owner, 'Gather your table')).toBeVisible();
  await expectRoster(tablet, ['Cy (you), Owner, 0 wins', 'Ana, No account, 0 wins', 'Ben, Member, 0 wins']);

  const member = await newDevice({ signedInAs: ben, path: group.path });
  await expect(tab(member, 'Roster')).toBeVisible();
  await button(tablet, 'Group settings').click();
  await tablet.getByRole('button', { name: 'Delete group' }).click();
  await button(tablet, 'Delete').click();
  await expect(shown(tablet, 'Gather your table')).toBeVisible();
  await expect(shown(member, 'Sunday Table was deleted.')).toBeVisible();
});

test('an invite offers a guest the roster player of their own name', async ({ newDevice, server }) => {
  const group = await seedGroup(server, await server.signUp('Ana'), [], ['Cy', 'Dee']);
  const page = await newDevice({ path: '/app/settings' });
  await page.getByRole('button', { name: /^Name and colour/ }).click();
  await field(page, 'Name').fill('dee');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Name and colour: dee/ })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Join').click();
  await field(page, 'Live code').fill(server.url + group.invitePath);
  await button(page, 'Watch').click();
  await expect(button(page, 'Sign in and join as Dee')).toBeVisible();
});
