import { getHome } from '@minha-luz/core/api/home';
import { getShutdown, listShutdowns } from '@minha-luz/core/api/shutdowns';
import { screenOfBill } from '@minha-luz/core/rules/bill-screen';
import { HOUR_MS, MINUTE_MS } from '@minha-luz/core/time/days';
import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openCache } from '../../src/api/cache';
import { DRAFT, keyOf, readsOf } from '../../src/api/keys';
import { openFolder } from '../../src/device/folder';
import { cached, openApp, world } from '../support/app';
import {
  intercept,
  neverAnswer,
  reconnectUnnoticed,
  setConnected,
  shed,
} from '../support/native/network';
import { clipboard } from '../support/native/sharing';
import { disk } from '../support/native/storage';
import { system, tapNotification } from '../support/native/notifications';

const storedAnswers = () => [...disk.files].find(([name]) => name.endsWith('answers.json'));

test('money, dates and plurals render without the APIs that Hermes lacks', async () => {
  const ana = await world('customer', {
    billing: { unpaid: 3 },
    unit: { cutNoticeDate: '2031-01-20' },
  });
  openApp('/', ana);

  expect(await screen.findByText(/^2 contas vencidas · R\$\s\d{3},\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('A luz pode ser cortada a partir de 20/01/2031.')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Copiar Pix'));
  expect(await screen.findByText('Código Pix copiado')).toBeOnTheScreen();
  expect(clipboard.text).toBe(ana.bills[2].pixCode);
});

test("Home says how old its information is when the server's copy has fallen behind", async () => {
  const outdatedSince = new Date(Date.now() - 200 * 60_000).toISOString();
  intercept(/\/home$/, async (fetchReal) => {
    const response = await fetchReal();
    return { ...response, json: async () => ({ ...(await response.json()), outdatedSince }) };
  });
  openApp('/', await world('customer'));
  expect(await screen.findByText(/^Atualizado há 3/)).toBeOnTheScreen();
});

test('after an update, a stored answer of an older shape is dropped and the rest still shows', async () => {
  const ana = await world('customer', { billing: { unpaid: 2 } });
  openApp('/bills', ana);
  await cached('"tariffMillicents"');
  setConnected(false);
  screen.unmount();

  const [uri, answers] = storedAnswers();
  disk.files.set(uri, answers.replaceAll('"items"', '"lines"'));
  openApp(screenOfBill(ana.unit.id, ana.bills[0].id));
  expect(await screen.findByText('Copiar Pix')).toBeOnTheScreen();
  expect(screen.queryByText('2ª via em PDF')).toBeNull();
});

test('offline the keyboard sends nothing, and coming back to the app finds the network again', async () => {
  openApp('/sign-in');
  const password = await screen.findByLabelText('Senha');
  setConnected(false);
  await act(async () => fireEvent(password, 'submitEditing'));
  expect(screen.queryAllByText('Preencha este campo.')).toEqual([]);

  await reconnectUnnoticed();
  expect(screen.queryByText('Sem conexão')).toBeNull();
  fireEvent(password, 'submitEditing');
  expect(await screen.findAllByText('Preencha este campo.')).toHaveLength(2);

  const spoken = jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.flat();
  expect(spoken.includes('Preencha este campo.')).toBe(Platform.OS === 'ios');
});

test('a tapped notice about another unit opens that unit, over a sheet that was open', async () => {
  system.permission = 'granted';
  const ana = await world('customer');
  const shop = await world('unitOf', ana, { billing: { unpaid: 2 } });
  await world('link', ana, shop.unit, { nickname: 'Loja' });
  openApp(screenOfBill(ana.unit.id, ana.bills[0].id), ana);
  fireEvent.press(await screen.findByText('Ver QR'));
  await waitFor(() => expect([...disk.files.keys()].join()).toContain('notice-cursor.json'));

  await world('utility/office/sendCutNotice', shop.unit.id);
  await cached('cutNotice/');
  await tapNotification();
  expect(await screen.findByText(`Loja · unidade ${shop.unit.id}`)).toBeOnTheScreen();
  expect(screen.queryByText('Pague com Pix', { includeHiddenElements: true })).toBeNull();
});

test('old data shows its age while the connection hangs', async () => {
  const ana = await world('customer');
  openApp('/', ana);
  await cached(ana.bills[0].id);
  screen.unmount();

  const [uri, answers] = storedAnswers();
  disk.files.set(uri, answers.replace(/(?<="dataUpdatedAt":)\d+/g, Date.now() - 3.5 * HOUR_MS));
  intercept(/\/home$/, neverAnswer);
  openApp();
  expect(await screen.findByText('Atualizado há 3 h')).toBeOnTheScreen();
});

test('a shedding server gets no retry for what is on screen, and ever rarer polls', async () => {
  const ana = await world('customer');
  const setInterval = jest.spyOn(timeoutManager, 'setInterval');
  const clearInterval = jest.spyOn(timeoutManager, 'clearInterval');
  const pollNow = () => act(async () => setInterval.mock.lastCall[0]());
  const minutesToNextPoll = () => setInterval.mock.lastCall[1] / MINUTE_MS;
  openApp('/', ana);
  await screen.findByText('Copiar Pix');

  const shedding = jest.fn(shed);
  const recover = intercept(/\/home$/, shedding);
  await pollNow();
  await waitFor(() => expect(minutesToNextPoll()).toBeGreaterThanOrEqual(2));
  const cleared = clearInterval.mock.calls.flat();
  const { calls, results } = setInterval.mock;
  const running = calls.filter((_, call) => !cleared.includes(results[call].value));
  expect(running.map(([, ms]) => ms)).not.toContain(MINUTE_MS);
  expect(shedding).toHaveBeenCalledTimes(1);

  recover();
  await screen.findByText(/^Atualizado/);
  await pollNow();
  await waitFor(() => expect(minutesToNextPoll()).toBe(1));
  setInterval.mockRestore();
  clearInterval.mockRestore();
});

test('Home says so when the estimate of a repair has passed', async () => {
  const ana = await world('customer', { unit: { municipalityId: '4100103' } });
  const outage = { kind: 'emergency', municipalityId: ana.unit.municipalityId, areas: ['Centro'] };
  const { id } = await world('utility/grid/open', outage, [ana.unit.id]);
  const past = new Date(Date.now() - HOUR_MS);
  const estimate = { restoreAt: past, updatedAt: past, previousRestoreAt: null };
  await world('utility/ledger/update', 'shutdown', id, { estimate });
  await world('drain');
  openApp('/', ana);
  expect(
    await screen.findByText(/^O serviço está levando mais tempo que o previsto/),
  ).toBeOnTheScreen();
});

test('on a tablet, the side navigation is clear of the status bar and a notch', async () => {
  const [window, usualInsets] = [
    Dimensions.get('window'),
    useSafeAreaInsets.getMockImplementation(),
  ];
  Dimensions.set({ window: { ...window, width: 1180 } });
  useSafeAreaInsets.mockImplementation(() => ({ top: 24, left: 59, right: 0, bottom: 0 }));
  openApp('/safety');
  await screen.findByRole('tab', { name: 'Início' });
  const side = StyleSheet.flatten(screen.root.findByProps({ role: 'navigation' }).props.style);
  screen.unmount();
  Dimensions.set({ window });
  useSafeAreaInsets.mockImplementation(usualInsets);

  expect(side.paddingTop).toBeGreaterThan(24);
  expect(side.paddingLeft).toBeGreaterThan(59);
});

describe("the cache's files", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function openWatchedCache() {
    const folder = openFolder('ana');
    const write = jest.spyOn(folder, 'write');
    const { queryClient } = await openCache(folder);
    queryClient.setQueryDefaults([], { gcTime: Infinity, meta: { offline: true } });
    /** Gives the files that were written for it. */
    async function store(key, data) {
      write.mockClear();
      queryClient.setQueryData(key, data);
      await jest.advanceTimersByTimeAsync(1000);
      return write.mock.calls.map(([file]) => file);
    }
    return { queryClient, store };
  }

  test('an unchanged answer writes nothing, and a keystroke writes only the drafts', async () => {
    const { store } = await openWatchedCache();
    await store(keyOf(getHome, {}), { units: [] });
    expect(await store(keyOf(getHome, {}), { units: [] })).toEqual([]);
    expect(await store(keyOf(getHome, {}), { units: [1] })).toEqual(['answers.json']);
    expect(await store([DRAFT, 'letter'], { text: 'A' })).toEqual(['drafts.json']);
  });

  test('a draft that an earlier release kept among the answers opens, and is erased after a day', async () => {
    await (await openWatchedCache()).store([DRAFT, 'letter'], 'Poste torto');
    const [answers] = storedAnswers();
    const drafts = answers.replace('answers', 'drafts');
    disk.files.set(answers, disk.files.get(drafts)).delete(drafts);

    const { queryClient, store } = await openWatchedCache();
    expect(queryClient.getQueryData([DRAFT, 'letter'])).toBe('Poste torto');
    jest.advanceTimersByTime(25 * HOUR_MS);
    await store(keyOf(getHome, {}), 'home');
    expect([...disk.files].join()).not.toContain('Poste torto');
  });

  test("they keep a route's 20 latest answers, and a list's first page", async () => {
    const { queryClient, store } = await openWatchedCache();
    await store(keyOf(getHome, {}), 'home');
    await queryClient.fetchInfiniteQuery({
      queryKey: keyOf(listShutdowns, {}),
      queryFn: ({ pageParam }) => pageParam,
      initialPageParam: 1,
      getNextPageParam: (page) => page + 1,
      pages: 3,
    });
    for (let id = 1; id <= 30; id++) await store(keyOf(getShutdown, { params: { id } }), id);

    const restarted = (await openWatchedCache()).queryClient;
    const kept = restarted.getQueriesData(readsOf(getShutdown)).map(([, id]) => id);
    expect([kept.length, Math.min(...kept)]).toEqual([20, 11]);
    expect(restarted.getQueryData(keyOf(listShutdowns, {})).pages).toEqual([1]);
    expect(restarted.getQueryData(keyOf(getHome, {}))).toBe('home');
  });
});
