import type { ApiRequest, Board, SocketEvents } from '@game-night/core';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Audio } from 'expo-av';

import { App } from '@/app/App';
import { transport } from '@/services/device/transport';
import { press, type } from '@/test/user';

let mockScan: (text: string) => void;
let mockCameraAllowed = true;
jest.mock('expo-camera', () => {
  const ask = async () => ({ granted: mockCameraAllowed });
  return {
    useCameraPermissions: () => [{ granted: mockCameraAllowed }, ask],
    CameraView: ({ onBarcodeScanned }: { onBarcodeScanned: (found: { data: string }) => void }) => {
      mockScan = (data) => onBarcodeScanned({ data });
      return null;
    },
  };
});

const column = { color: '#FFB74D', note: '', claimed: false };
const BOARD: Board = {
  name: 'Hearts',
  category: 'card',
  status: 'active',
  winDirection: 'low',
  over: false,
  headline: 'Round 2 · Ana leads',
  columns: [
    { ...column, id: 'a', label: 'Ana', total: 4, place: 1 },
    { ...column, id: 'b', label: 'Ben', total: 22, place: 2 },
  ],
  rows: [{ label: '1', cells: ['4', '22'] }],
};

let requests: ApiRequest[];
let socket: SocketEvents & { server: string; sent: string[] };

beforeEach(() => {
  mockCameraAllowed = true;
  requests = [];
  jest.spyOn(transport, 'request').mockImplementation(async (request) => {
    requests.push(request);
    return request.path === '/live/KXMPRT'
      ? { status: 200, body: { board: BOARD } }
      : { status: 404, body: { error: 'not_found', message: 'No live game with that code.' } };
  });
  jest.spyOn(transport, 'openSocket').mockImplementation((server, events) => {
    socket = { ...events, server, sent: [] };
    return { send: (text) => socket.sent.push(text), close: () => undefined };
  });
});

const standings = () =>
  screen.getAllByRole('button', { name: /: total/ }).map((card) => card.props.accessibilityLabel);

async function openJoin() {
  render(<App />);
  await press('Join');
}

async function enter(typed: string) {
  await type('Live code', typed);
  await press('Watch');
}

async function sendBoard() {
  await screen.findByText('Connecting…');
  act(() => {
    socket.opened();
    socket.received(JSON.stringify({ type: 'board', board: BOARD }));
  });
}

test('a typed code opens the board, which sounds, and tells of a lost connection and of the end', async () => {
  await openJoin();
  expect(requests).toEqual([]);
  await enter('zzzzzz');
  await screen.findByText('No live game with that code.');
  await enter(' kxm prt');
  await sendBoard();
  expect(standings()).toEqual(['Ana: total 4, 1st, Leading', 'Ben: total 22, 2nd, 18 behind']);

  act(() => socket.received(JSON.stringify({ type: 'sound', sound: 'bust' })));
  await waitFor(() => expect(Audio.Sound.createAsync).toHaveBeenCalledTimes(1));

  const first = socket;
  act(() => socket.closed(1006));
  expect(screen.getByText('Connection lost. Reconnecting…')).toBeTruthy();
  await waitFor(() => expect(socket).not.toBe(first), { timeout: 10_000 });
  act(() => socket.closed(4404));
  expect(screen.getByText('This broadcast has ended.')).toBeTruthy();
  expect(screen.getByText('Hearts')).toBeTruthy();
});

test('a scanned link to another server is followed there, with the code alone', async () => {
  await openJoin();
  await press('Scan a QR code');
  await act(async () => mockScan('https://scores.example.com/live?code=KXMPRT'));
  await sendBoard();
  expect(requests.at(-1)).toMatchObject({ server: 'https://scores.example.com', token: undefined });
  expect(socket.server).toBe('https://scores.example.com');
  expect(socket.sent.map((text) => JSON.parse(text))).toEqual([{ type: 'hello', code: 'KXMPRT' }]);
});

test('a denied camera leads back to typing', async () => {
  mockCameraAllowed = false;
  await openJoin();
  await press('Scan a QR code');
  await screen.findByText(/Camera access is off/);
  await enter('KXMPRT');
  await sendBoard();
  expect(standings()).toHaveLength(2);
});

test('a guest’s column stays first after a restart', async () => {
  for (const isRestart of [false, true]) {
    await openJoin();
    await enter('KXMPRT');
    await sendBoard();
    if (!isRestart) {
      await press(/^Ben: total/);
      await press('This is me');
    }
    await waitFor(() => expect(standings()[0]).toBe('Ben: total 22, 2nd, 18 behind'));
    await screen.unmountAsync();
  }
  expect(requests.map(({ path }) => path)).toEqual(['/live/KXMPRT', '/live/KXMPRT']);
});

test('without an account, Broadcast leads to signing in and calls no server', async () => {
  render(<App />);
  await press('Quick Game');
  await press('Broadcast');
  await press('Sign in to share live');
  await screen.findByLabelText('Email');
  expect(requests).toEqual([]);
});
