import AsyncStorage from '@react-native-async-storage/async-storage';
import {ApiError} from '../api/ApiError';
import {DeviceStorage} from '../storage/DeviceStorage';
import {ExplanationStore} from '../storage/ExplanationStore';
import {MediaCache} from '../storage/MediaCache';
import {InMemoryFileStore} from '../test/InMemoryFileStore';

/** Explanation `eN` was created on day N and has three media files. */
function createExplanation(day) {
  const id = `e${day}`;
  return {
    id,
    profileId: 'p1',
    imageId: id,
    imageUrl: `/images/${id}`,
    thumbnailUrl: `/thumbnails/${id}`,
    isExample: false,
    status: 'ready',
    problemText: '$8+5$',
    topic: 'たしざん',
    unitId: null,
    grade: 'E1',
    failureReason: null,
    maxViewedSlideIndex: -1,
    isBlankSolved: false,
    createdAt: `2020-01-0${day}T00:00:00.000Z`,
    deletedAt: null,
    slides: [{explanationId: id, audioUrl: `/audio/${id}`}],
  };
}

let serverExplanations, isOnline, files;

const findExplanation = id =>
  serverExplanations.find(explanation => explanation.id === id);

const api = {
  createDownloadRequest: (url, fileName) => ({url, fileName}),
  async request(name, {id, body}) {
    if (!isOnline) {
      throw new ApiError('UNREACHABLE', name);
    }
    if (name === 'deleteProfile') {
      // The connection drops after the response, so that no synchronization can help.
      isOnline = false;
      return {};
    }
    if (id && !findExplanation(id)) {
      throw new ApiError('NOT_FOUND', name);
    }
    return {
      getExplanation: () => ({explanation: {...findExplanation(id)}}),
      listExplanations: () => ({explanations: serverExplanations}),
      findDeletedExplanations: () => ({
        deletedIds: body.ids.filter(cachedId => !findExplanation(cachedId)),
      }),
      saveSlideProgress: () => Object.assign(findExplanation(id), body),
    }[name]();
  },
};

/** Each call stands for one start of the app. */
async function openCache(limits) {
  const storage = await DeviceStorage.open();
  const media = new MediaCache(api, files);
  return {
    storage,
    media,
    store: new ExplanationStore(api, storage, media, limits),
  };
}

async function openSynchronizedStore(limits) {
  const {store} = await openCache(limits);
  await store.synchronize();
  return store;
}

const listCachedIds = store =>
  store.listCachedSummaries().map(summary => summary.id);

beforeEach(async () => {
  serverExplanations = [3, 2, 1].map(createExplanation);
  isOnline = true;
  files = new InMemoryFileStore();
  await AsyncStorage.clear();
});

it('caches ready explanations with their audio before they are opened', async () => {
  serverExplanations[0].status = 'reading';
  await openSynchronizedStore();
  isOnline = false;
  const {store} = await openCache();
  expect(listCachedIds(store)).toEqual(['e2', 'e1']);
  expect((await store.openCachedExplanation('e2')).slides[0].audioUri).toMatch(
    /^memory:.*\.mp3$/,
  );
});

it('drops an explanation that was deleted elsewhere, with its files', async () => {
  const store = await openSynchronizedStore();
  serverExplanations.pop();
  await store.synchronize();
  expect(listCachedIds(store)).toEqual(['e3', 'e2']);
  expect(await store.openCachedExplanation('e1')).toBeNull();
  expect(files.fileNames.size).toBe(6);
});

it("removes a deleted child's explanations and files, and keeps a sibling's", async () => {
  findExplanation('e2').profileId = 'p2';
  const store = await openSynchronizedStore();
  await store.deleteProfile('p1', 'parentToken');
  expect(listCachedIds((await openCache()).store)).toEqual(['e2']);
  expect(await store.openCachedExplanation('e1')).toBeNull();
  expect(files.fileNames.size).toBe(3);
});

it('sends progress made offline after a restart, and never lowers it', async () => {
  const store = await openSynchronizedStore();
  isOnline = false;
  await store.saveProgress('e1', {maxViewedSlideIndex: 3});
  await store.saveProgress('e1', {maxViewedSlideIndex: 1});
  isOnline = true;
  expect((await store.fetchExplanation('e1')).maxViewedSlideIndex).toBe(3);
  await openSynchronizedStore();
  expect(findExplanation('e1').maxViewedSlideIndex).toBe(3);
});

it('gives a text-only slide when a download fails, and completes it later', async () => {
  files.getStatus = async () => 503;
  const store = await openSynchronizedStore();
  expect(
    (await store.openCachedExplanation('e1')).slides[0].audioUri,
  ).toBeNull();
  files.getStatus = async () => 200;
  await store.synchronize();
  expect(
    (await store.openCachedExplanation('e1')).slides[0].audioUri,
  ).not.toBeNull();
});

it.each([
  {explanationCount: 2, byteCount: Infinity},
  {explanationCount: 100, byteCount: 600},
])('evicts the least recently used explanation beyond %j', async limits => {
  const store = await openSynchronizedStore(limits);
  expect(listCachedIds(store)).toEqual(['e3', 'e2']);
  await store.openCachedExplanation('e2');
  serverExplanations.unshift(createExplanation(4));
  await store.synchronize();
  expect(listCachedIds(store)).toEqual(['e4', 'e2']);
  expect(files.fileNames.size).toBe(6);
});

it('leaves nothing after clearing, even from a download in flight', async () => {
  const {storage, media, store} = await openCache();
  await store.fetchExplanation('e1');
  files.getStatus = async () => {
    await Promise.all([storage.clear(), media.clear()]);
    return 200;
  };
  await store.fetchExplanation('e2');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(files.fileNames.size).toBe(0);
});

it('starts empty when the stored state is corrupt', async () => {
  await AsyncStorage.setItem('pintoku/account/state', '{"version":1,"entr');
  expect(listCachedIds((await openCache()).store)).toEqual([]);
});

it('opens records stored in format version 1', async () => {
  const {slides, ...summary} = createExplanation(1);
  const entry = {
    summary: {...summary, maxViewedSlideIndex: 2},
    usedAt: summary.createdAt,
    isComplete: true,
    hasUnsentProgress: true,
  };
  await AsyncStorage.multiSet([
    [
      'pintoku/account/state',
      JSON.stringify({
        version: 1,
        account: null,
        activeProfileId: 'p1',
        unsentChanges: [],
        entries: [entry],
      }),
    ],
    ['pintoku/account/explanation/e1', JSON.stringify({...summary, slides})],
  ]);
  files.fileNames.add('e1._audio_e1.mp3');
  const {storage, store} = await openCache();
  expect(storage.state.activeProfileId).toBe('p1');
  expect(await store.openCachedExplanation('e1')).toMatchObject({
    maxViewedSlideIndex: 2,
    slides: [{audioUri: 'memory:e1._audio_e1.mp3'}],
  });
});
