import { dayIn } from '../../valueobjects/index.js';
import { engine } from './engine';
import { useEngine } from './useEngine';

/** The present instant by the server's clock, as an ISO string. For event handlers; to render, use `useNow`. */
export const now = () => engine.user?.clock.instant() ?? new Date().toISOString();

/** The farm's date, `YYYY-MM-DD`, whatever the tablet's clock and zone. It turns over by itself at midnight. */
export const useToday = () => useEngine((user) => dayIn(user?.store.context.company.time_zone ?? 'UTC', now()));

/** The present minute as an ISO instant. Every attempt to sync, answered or not, moves it on. */
export const useNow = () => useEngine(() => `${now().slice(0, 16)}:00.000Z`);
