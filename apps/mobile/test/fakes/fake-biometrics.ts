import type { BiometricKind, Biometrics } from '../../src/core/ports/biometrics';

export interface FakeBiometrics extends Biometrics {
  enrolledKind: BiometricKind | null;
  deviceOwnerResult: Awaited<ReturnType<Biometrics['authenticateDeviceOwner']>>;
}

export function createFakeBiometrics(): FakeBiometrics {
  const fake: FakeBiometrics = {
    enrolledKind: 'faceId',
    deviceOwnerResult: 'authenticated',
    getEnrolledKind: async () => fake.enrolledKind,
    authenticateDeviceOwner: async () => fake.deviceOwnerResult,
  };
  return fake;
}
