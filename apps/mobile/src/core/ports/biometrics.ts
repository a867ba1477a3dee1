export type BiometricKind = 'faceId' | 'touchId' | 'fingerprint' | 'face' | 'generic';

export interface Biometrics {
  /** Returns the enrolled method that can protect a `SecureStore` entry, or `null` if there is none. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  /** Prompts for the device passcode or biometrics. `unavailable` means that the device has neither. */
  authenticateDeviceOwner(prompt: string): Promise<'authenticated' | 'rejected' | 'unavailable'>;
}
