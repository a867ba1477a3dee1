import type { PermissionStatus } from '@paperlatch/mobile/src/core/ports/permission';
import {
  createFakePermission,
  type FakePermission,
} from '@paperlatch/mobile/test/fakes/fake-permission';

/** A map of JSON values that survives a reload in `localStorage`. */
export class PersistentMap<Value> extends Map<string, Value> {
  private readonly storageKey: string;

  constructor(name: string) {
    super();
    this.storageKey = `paperlatch-preview.${name}`;
    const entries: [string, Value][] = JSON.parse(localStorage.getItem(this.storageKey) ?? '[]');
    for (const [key, value] of entries) super.set(key, value);
  }

  override set(key: string, value: Value): this {
    super.set(key, value);
    this.saveEntries();
    return this;
  }

  override delete(key: string): boolean {
    const isDeleted = super.delete(key);
    this.saveEntries();
    return isDeleted;
  }

  override clear(): void {
    super.clear();
    this.saveEntries();
  }

  private saveEntries(): void {
    localStorage.setItem(this.storageKey, JSON.stringify([...this]));
  }
}

export function createPersistentPermission(name: string): FakePermission {
  const state = new PersistentMap<PermissionStatus>(`${name}Permission`);
  return Object.defineProperty(createFakePermission(), 'status', {
    get: () => state.get('status') ?? 'undetermined',
    set: (status: PermissionStatus) => {
      state.set('status', status);
    },
  });
}
