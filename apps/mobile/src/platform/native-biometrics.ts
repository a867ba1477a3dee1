import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { BiometricKind, Biometrics } from '../core/ports/biometrics';

function getBiometricKind(sensorTypes: readonly AuthenticationType[]): BiometricKind {
  if (Platform.OS === 'ios') {
    return sensorTypes.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  }
  // Android lists the sensors that exist, not those that are enrolled.
  if (sensorTypes.length !== 1) return 'generic';
  if (sensorTypes[0] === AuthenticationType.FINGERPRINT) return 'fingerprint';
  return sensorTypes[0] === AuthenticationType.FACIAL_RECOGNITION ? 'face' : 'generic';
}

export function createNativeBiometrics(): Biometrics {
  return {
    async getEnrolledKind() {
      // Only strong biometrics can release a Keystore key.
      if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
      return getBiometricKind(await supportedAuthenticationTypesAsync());
    },
    async authenticateDeviceOwner(promptMessage) {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
      const { success } = await authenticateAsync({ promptMessage });
      return success ? 'authenticated' : 'rejected';
    },
  };
}
