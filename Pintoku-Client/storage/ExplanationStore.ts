import type {
  ExplanationDetail,
  ExplanationSummary,
  Slide,
} from '@pintoku/common';
import type {ApiClient} from '../api/ApiClient';
import {hasErrorCode, ignoreNotFound} from '../api/ApiError';
import type {CacheEntry, DeviceStorage} from './DeviceStorage';
import type {Media, MediaCache} from './MediaCache';

export interface LocalSlide extends Slide {
  /** A local file; null for a text-only slide, or when the download failed. */
  audioUri: string | null;
}

export interface LocalExplanation extends ExplanationDetail {
  slides: LocalSlide[];
}

export type Progress = Pick<
  ExplanationSummary,
  'maxViewedSlideIndex' | 'isBlankSolved'
>;

/** 100 details stay well inside Android's 6 MB limit for AsyncStorage. */
const CACHE_LIMITS = {explanationCount: 100, byteCount: 100 * 1024 * 1024};
/** The newest explanations are cached without being opened. */
const PREFETCH_COUNT = 50;
/** The most ids that findDeletedExplanations accepts. */
const MAX_DELETION_CHECK_COUNT = 2000;

/** Progress never goes back, whichever side is newer. */
export function mergeProgress(
  current: Progress,
  other: Partial<Progress> = {},
): Progress {
  return {
    maxViewedSlideIndex: Math.max(
      current.maxViewedSlideIndex,
      other.maxViewedSlideIndex ?? -1,
    ),
    isBlankSolved: current.isBlankSolved || other.isBlankSolved === true,
  };
}

const getSlideAudio = (slide: Slide): Media => ({
  explanationId: slide.explanationId,
  path: slide.audioUrl,
  type: 'audio',
});

/** Explanations from the server, with the ready ones cached for offline use. */
export class ExplanationStore {
  private readonly api: ApiClient;
  private readonly storage: DeviceStorage;
  private readonly media: MediaCache;
  private readonly limits: typeof CACHE_LIMITS;
  private lastSynchronization = Promise.resolve();

  constructor(
    api: ApiClient,
    storage: DeviceStorage,
    media: MediaCache,
    limits = CACHE_LIMITS,
  ) {
    this.api = api;
    this.storage = storage;
    this.media = media;
    this.limits = limits;
  }

  /** Newest first. */
  listCachedSummaries(): ExplanationSummary[] {
    return this.entries
      .map(entry => entry.summary)
      .sort((left, right) => right.createdAt.localeCompare(left.createdAt));
  }

  /** Reads from the device only, and counts as a use for eviction. */
  async openCachedExplanation(id: string): Promise<LocalExplanation | null> {
    const detail = await this.storage.readDetail(id);
    if (!detail) {
      return null;
    }
    this.updateEntry(id, () => ({usedAt: new Date().toISOString()}));
    return this.attachLocalState(detail);
  }

  /** Reads from the server, and caches a ready explanation with its media. */
  async fetchExplanation(id: string): Promise<LocalExplanation> {
    try {
      const {explanation} = await this.api.request('getExplanation', {id});
      if (explanation.status === 'ready') {
        await this.cacheExplanation(explanation);
      }
      return await this.attachLocalState(explanation);
    } catch (error) {
      if (hasErrorCode(error, 'NOT_FOUND')) {
        await this.evictExplanations([id]);
      }
      throw error;
    }
  }

  async deleteExplanation(id: string): Promise<void> {
    await this.api.request('deleteExplanation', {id}).catch(ignoreNotFound);
    await this.evictExplanations([id]);
  }

  /** Deletes a child on the server, and the child's explanations and media on this device. */
  async deleteProfile(id: string, parentToken: string): Promise<void> {
    await this.api
      .request('deleteProfile', {id, parentToken})
      .catch(ignoreNotFound);
    await this.evictExplanations(
      this.listCachedSummaries()
        .filter(summary => summary.profileId === id)
        .map(summary => summary.id),
    );
    // Removes thumbnails without an entry, and what a running prefetch still stores.
    this.synchronize();
  }

  /** Stores `progress` on the device; if the server cannot take it now, `synchronize` sends it. */
  async saveProgress(id: string, progress: Partial<Progress>): Promise<void> {
    await this.updateEntry(id, ({summary, hasUnsentProgress}) => {
      const merged = mergeProgress(summary, progress);
      return {
        summary: {...summary, ...merged},
        hasUnsentProgress:
          hasUnsentProgress ||
          merged.maxViewedSlideIndex > summary.maxViewedSlideIndex,
      };
    });
    await this.sendProgress();
  }

  /**
   * Sends late progress, drops what was deleted elsewhere and caches the newest
   * explanations. Never rejects: the next call repeats what a failed one left.
   */
  synchronize(): Promise<void> {
    this.lastSynchronization = this.lastSynchronization
      .then(async () => {
        await this.sendProgress();
        await this.evictDeletedExplanations();
        await this.prefetchExplanations();
        await this.enforceLimits();
      })
      .catch(() => {});
    return this.lastSynchronization;
  }

  private get entries(): CacheEntry[] {
    return this.storage.state.entries;
  }

  private findEntry(id: string): CacheEntry | undefined {
    return this.entries.find(entry => entry.summary.id === id);
  }

  private updateEntry(
    id: string,
    getChanges: (entry: CacheEntry) => Partial<CacheEntry>,
  ) {
    return this.storage.updateState({
      entries: this.entries.map(entry =>
        entry.summary.id === id ? {...entry, ...getChanges(entry)} : entry,
      ),
    });
  }

  private async attachLocalState(
    detail: ExplanationDetail,
  ): Promise<LocalExplanation> {
    const slides = await Promise.all(
      detail.slides.map(async slide => ({
        ...slide,
        audioUri: await this.media.findUri(getSlideAudio(slide)),
      })),
    );
    return {
      ...detail,
      ...mergeProgress(detail, this.findEntry(detail.id)?.summary),
      slides,
    };
  }

  private async cacheExplanation(detail: ExplanationDetail): Promise<void> {
    const {slides, ...summary} = detail;
    const {id} = summary;
    const images = [detail.thumbnailUrl, detail.imageUrl].map(
      (path): Media => ({explanationId: id, path, type: 'image'}),
    );
    const downloads = await Promise.allSettled(
      [...slides.map(getSlideAudio), ...images].map(media =>
        this.media.loadUri(media),
      ),
    );
    const isDetailStored = await this.storage.writeDetail(detail);
    const previous = this.findEntry(id);
    const entry: CacheEntry = {
      usedAt: detail.createdAt,
      hasUnsentProgress: false,
      ...previous,
      summary: {...summary, ...mergeProgress(detail, previous?.summary)},
      isComplete:
        isDetailStored && downloads.every(({status}) => status === 'fulfilled'),
    };
    await this.storage.updateState({
      entries: [...this.entries.filter(other => other !== previous), entry],
    });
    if (this.entries.length > this.limits.explanationCount) {
      await this.enforceLimits(id);
    }
  }

  private async sendProgress(): Promise<void> {
    await Promise.allSettled(
      this.entries
        .filter(entry => entry.hasUnsentProgress)
        .map(async ({summary: {id, maxViewedSlideIndex}}) => {
          await this.api.request('saveSlideProgress', {
            id,
            body: {maxViewedSlideIndex},
          });
          await this.updateEntry(id, ({summary}) => ({
            hasUnsentProgress:
              summary.maxViewedSlideIndex > maxViewedSlideIndex,
          }));
        }),
    );
  }

  private async evictDeletedExplanations(): Promise<void> {
    // History also stores thumbnails of explanations that have no entry.
    const ids = new Set([
      ...this.entries.map(entry => entry.summary.id),
      ...(await this.media.getByteCountsByExplanation()).keys(),
    ]);
    const {deletedIds} = await this.api.request('findDeletedExplanations', {
      body: {ids: [...ids].slice(0, MAX_DELETION_CHECK_COUNT)},
    });
    await this.evictExplanations(deletedIds);
  }

  private async prefetchExplanations(): Promise<void> {
    const {explanations} = await this.api.request('listExplanations', {
      body: {limit: PREFETCH_COUNT},
    });
    for (const {id, status, createdAt} of explanations) {
      const wouldBeEvicted =
        this.entries.filter(entry => entry.usedAt > createdAt).length >=
        this.limits.explanationCount;
      if (
        status === 'ready' &&
        !this.findEntry(id)?.isComplete &&
        !wouldBeEvicted
      ) {
        await this.fetchExplanation(id).catch(ignoreNotFound);
      }
    }
  }

  /** Keeps `retainedId`, then the most recently used entries, then loose thumbnails, while they fit. */
  private async enforceLimits(retainedId?: string): Promise<void> {
    const byteCounts = await this.media.getByteCountsByExplanation();
    const entryIds = [...this.entries]
      .sort((left, right) => right.usedAt.localeCompare(left.usedAt))
      .map(entry => entry.summary.id);
    const rankedIds = new Set([
      ...(retainedId ? [retainedId] : []),
      ...entryIds,
      ...byteCounts.keys(),
    ]);
    let totalByteCount = 0;
    await this.evictExplanations(
      [...rankedIds].filter((id, rank) => {
        totalByteCount += byteCounts.get(id) ?? 0;
        return (
          totalByteCount > this.limits.byteCount ||
          (rank >= this.limits.explanationCount && rank < entryIds.length)
        );
      }),
    );
  }

  private async evictExplanations(ids: string[]): Promise<void> {
    if (ids.length > 0) {
      await this.storage.updateState({
        entries: this.entries.filter(entry => !ids.includes(entry.summary.id)),
      });
      await this.storage.removeDetails(ids);
      await this.media.removeFiles(id => ids.includes(id));
    }
  }
}
