import { useFocusEffect } from 'expo-router';
import { AppState, Platform } from 'react-native';

import { isPhoneApproved } from '../domain/phoneApproval';
import { refreshNfcReader, useNfcReaderStore } from '../stores/nfcReaderStore';
import { overviewResource } from '../stores/overviewStore';
import { useResourceData } from './useResource';

interface NfcAvailability {
  /** False until both the reader and the operator's list of approved phones are known. */
  isKnown: boolean;
  /** The phone has NFC and is approved. When false, hide every NFC option. */
  isOffered: boolean;
  /** NFC is offered and switched on. */
  isEnabled: boolean;
}

export function useNfcAvailability(): NfcAvailability {
  const config = useResourceData(overviewResource)?.config;
  const reader = useNfcReaderStore((state) => state.reader);
  useFocusEffect(watchNfcReader);

  if (!config || !reader) return { isKnown: false, isOffered: false, isEnabled: false };
  const isOffered = reader.status !== 'absent' && isPhoneApproved(reader.phoneModel, config);
  return { isKnown: true, isOffered, isEnabled: isOffered && reader.status === 'on' };
}

/** The rider switches NFC in the system settings, so each return to the app reads it again. */
function watchNfcReader(): () => void {
  void refreshNfcReader();
  // Android's quick settings take the focus from the app without changing its state.
  const eventName = Platform.OS === 'android' ? 'focus' : 'change';
  const subscription = AppState.addEventListener(eventName, refreshNfcReader);
  return () => subscription.remove();
}
