import type { Permission, PermissionStatus } from '../../src/core/ports/permission';

export interface FakePermission extends Permission {
  status: PermissionStatus;
  /** The status after the next prompt. */
  promptResult: PermissionStatus;
}

export function createFakePermission(): FakePermission {
  const fake: FakePermission = {
    status: 'undetermined',
    promptResult: 'granted',
    getStatus: async () => fake.status,
    async requestAccess() {
      if (fake.status === 'undetermined' || fake.status === 'denied')
        fake.status = fake.promptResult;
      return fake.status;
    },
  };
  return fake;
}
