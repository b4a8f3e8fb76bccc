import {containsTerms} from '@foyer/contract';
import {
  type DoorEntry,
  hashDoorCode,
  normaliseSearchText,
  type ResponseOf,
  splitSearchTerms,
} from '@foyer/contract';
import {chunk, compact, memoize, noop, uniq} from 'es-toolkit';
import type {Result} from '../api/failure';
import type {KeyValueStorage} from '../context/deviceTypes';

const KEY_PREFIX = 'door/1/';
const STATUS_KEY = `${KEY_PREFIX}status`;
const ENTRIES_PER_CHUNK = 500;

type Status = {cursor: number; isComplete: boolean; syncedAt: number | null};

type PageFetcher = (
  cursor: string,
) => Promise<Result<ResponseOf<'listDoorEntries'>>>;

const initialStatus: Status = {cursor: 0, isComplete: false, syncedAt: null};

export function countCheckIn(entry: DoorEntry | undefined): number {
  return entry?.checkIn ? 1 : 0;
}

/** The phone's copy of every ticket: indexed in memory, and stored as an append-only log of chunks. */
export class DoorList {
  status = initialStatus;
  ticketCount = 0;
  checkedInCount = 0;

  private readonly records = new Map<
    string,
    {entry: DoorEntry; searchText: string}
  >();
  private readonly idsByHash = new Map<string, string[]>();
  private lastChunk = {index: 0, entries: [] as DoorEntry[]};
  private lastWrite = Promise.resolve();
  private isSyncing = false;

  private constructor(private readonly storage: KeyValueStorage) {}

  static async load(storage: KeyValueStorage): Promise<DoorList> {
    const list = new DoorList(storage);
    const statusJson = await storage.getItem(STATUS_KEY);
    list.status = statusJson ? JSON.parse(statusJson) : initialStatus;
    for (let index = 0; ; index += 1) {
      const chunkJson = await storage.getItem(KEY_PREFIX + index);
      if (chunkJson === null) {
        return list;
      }
      list.lastChunk = {index, entries: JSON.parse(chunkJson)};
      list.indexEntries(list.lastChunk.entries);
    }
  }

  findById(ticketId: string): DoorEntry | undefined {
    return this.records.get(ticketId)?.entry;
  }

  /** Of tickets that share a barcode, a live one takes precedence. */
  findByCode(code: string): DoorEntry | undefined {
    const hash = hashDoorCode(code);
    // The index still holds the hash of a QR code that a transfer replaced.
    const entries = compact(
      (this.idsByHash.get(hash) ?? []).map(id => this.findById(id)),
    ).filter(entry => entry.codeHashes.includes(hash));
    return entries.find(entry => !entry.isRevoked) ?? entries[0];
  }

  searchEntries(query: string): DoorEntry[] {
    const terms = splitSearchTerms(query);
    return [...this.records.values()]
      .filter(({searchText}) => containsTerms(searchText, terms))
      .map(record => record.entry);
  }

  addEntries(entries: DoorEntry[]): Promise<void> {
    this.indexEntries(entries);
    this.lastWrite = this.lastWrite
      .catch(noop)
      .then(() => this.appendToLog(entries));
    return this.lastWrite;
  }

  /** Fetches every change since the last sync. An interrupted sync continues from its last stored page. */
  async syncEntries(fetchPage: PageFetcher, now: number): Promise<void> {
    if (this.isSyncing) {
      return;
    }
    this.isSyncing = true;
    try {
      let hasNextPage = true;
      while (hasNextPage) {
        const {status} = this;
        const {data: page} = await fetchPage(String(status.cursor));
        // A changed status means that the list was cleared meanwhile, by a sign-out.
        if (!page || status !== this.status) {
          return;
        }
        hasNextPage = !(await this.storePage(page, now)).isComplete;
      }
    } finally {
      this.isSyncing = false;
    }
  }

  async clearEntries(): Promise<void> {
    await this.lastWrite.catch(noop);
    this.status = {...initialStatus};
    this.ticketCount = 0;
    this.checkedInCount = 0;
    this.records.clear();
    this.idsByHash.clear();
    this.lastChunk = {index: 0, entries: []};
    await this.storage.removeItem(STATUS_KEY);
    const chunkKeys = (await this.storage.getAllKeys()).filter(key =>
      key.startsWith(KEY_PREFIX),
    );
    await Promise.all(chunkKeys.map(key => this.storage.removeItem(key)));
  }

  private async storePage(
    {items, next, latestRevision}: ResponseOf<'listDoorEntries'>,
    now: number,
  ): Promise<Status> {
    if (latestRevision < this.status.cursor) {
      // The server's database was restored from an earlier backup.
      await this.clearEntries();
      return this.status;
    }
    await this.addEntries(items);
    const isComplete = next === null;
    this.status = {
      cursor: items[items.length - 1]?.revision ?? this.status.cursor,
      isComplete,
      syncedAt: isComplete ? now : this.status.syncedAt,
    };
    await this.storage.setItem(STATUS_KEY, JSON.stringify(this.status));
    return this.status;
  }

  private indexEntries(entries: DoorEntry[]): void {
    for (const entry of entries) {
      const previous = this.findById(entry.id);
      if (entry.revision > (previous?.revision ?? 0)) {
        this.ticketCount +=
          Number(!entry.isRevoked) - Number(previous?.isRevoked === false);
        this.checkedInCount += countCheckIn(entry) - countCheckIn(previous);
        this.records.set(entry.id, {
          entry,
          searchText: normaliseSearchText(`${entry.name} ${entry.company}`),
        });
        entry.codeHashes.forEach(hash =>
          this.idsByHash.set(
            hash,
            uniq([...(this.idsByHash.get(hash) ?? []), entry.id]),
          ),
        );
      }
    }
  }

  private async appendToLog(newEntries: DoorEntry[]): Promise<void> {
    if (newEntries.length === 0) {
      return;
    }
    const firstIndex = this.lastChunk.index;
    for (const [offset, entries] of chunk(
      [...this.lastChunk.entries, ...newEntries],
      ENTRIES_PER_CHUNK,
    ).entries()) {
      await this.storage.setItem(
        KEY_PREFIX + (firstIndex + offset),
        JSON.stringify(entries),
      );
      this.lastChunk = {index: firstIndex + offset, entries};
    }
  }
}

/** Loads the list on first use, so only door staff pay for it. */
export const getDoorList = memoize(DoorList.load);

export async function clearDoorList(storage: KeyValueStorage): Promise<void> {
  await (await getDoorList(storage)).clearEntries();
}
