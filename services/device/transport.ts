import type { Transport } from '@game-night/core';
import { create } from 'axios';

import { openSocket } from '@/utils/openSocket';

const TIMEOUT_MS = 12_000;

const http = create({ timeout: TIMEOUT_MS, validateStatus: null });

export const transport: Transport = {
  async request({ server, method, path, query, body, token }) {
    const { status, data } = await http.request<unknown>({
      baseURL: server,
      url: path,
      method,
      params: query,
      data: body ?? (method === 'POST' ? {} : undefined),
      headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    });
    return { status, body: data };
  },
  openSocket,
};
