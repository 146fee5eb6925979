import { randomBytes } from 'node:crypto';
import { MAX_CARD_TOP_UP_COUNT, MAX_TRIP_COUNT } from '../../../domain/limits';
import {
  appendMac,
  APPLICATION_ID,
  COMMAND_HEADERS,
  computeMac,
  decodeCommand,
  decodeWrite,
  deriveSessionKey,
  encodeHex,
  encodeProof,
  hasValidMac,
  removeMac,
  STATUS_WORDS,
  type ChipWrite,
} from './protocol';

export interface Chip {
  cardNumber: string;
  key: string;
  /** Counts sessions. Starting one ends the previous one, whose commit can then never succeed. */
  counter: number;
  balanceCents: number;
  passEndDay: number;
  /** Newest first. */
  loadLog: ChipWrite[];
  fareLog: ChipWrite[];
  /** Lost when the card leaves the reader. null until the application is selected. */
  volatileMemory: { sessionKey?: string; stagedWrite?: string } | null;
}

export interface ChipResult {
  response: string;
  committedWrite?: ChipWrite;
}

export function createChip(cardNumber: string): Chip {
  return {
    cardNumber,
    key: encodeHex(randomBytes(16)),
    counter: 0,
    balanceCents: 0,
    passEndDay: 0,
    loadLog: [],
    fareLog: [],
    volatileMemory: null,
  };
}

function selectApplication(chip: Chip, applicationId: string): ChipResult {
  if (applicationId !== APPLICATION_ID) return { response: STATUS_WORDS.applicationNotFound };
  chip.volatileMemory = {};
  return { response: STATUS_WORDS.success };
}

function startSession(chip: Chip, terminalChallenge: string): ChipResult {
  if (!chip.volatileMemory) return { response: STATUS_WORDS.wrongSequence };
  chip.counter += 1;
  const proof = {
    cardNumber: chip.cardNumber,
    counter: chip.counter,
    cardChallenge: encodeHex(randomBytes(8)),
    balanceCents: chip.balanceCents,
    loadReferences: chip.loadLog.map((write) => write.reference),
  };
  const sessionKey = deriveSessionKey(chip.key, terminalChallenge, proof);
  chip.volatileMemory = { sessionKey };
  return { response: appendMac(sessionKey, 'proof', encodeProof(proof)) + STATUS_WORDS.success };
}

function stageWrite(chip: Chip, signedWrite: string): ChipResult {
  const sessionKey = chip.volatileMemory?.sessionKey;
  if (!sessionKey) return { response: STATUS_WORDS.wrongSequence };
  if (!hasValidMac(sessionKey, 'stage', signedWrite)) return { response: STATUS_WORDS.wrongMac };
  chip.volatileMemory = { sessionKey, stagedWrite: removeMac(signedWrite) };
  return { response: STATUS_WORDS.success };
}

function applyWrite(chip: Chip, write: ChipWrite): void {
  if (write.kind === 'fare') {
    chip.balanceCents -= write.amountCents;
    chip.fareLog = [write, ...chip.fareLog].slice(0, MAX_TRIP_COUNT);
    return;
  }
  if (write.kind === 'wallet') chip.balanceCents += write.amountCents;
  if (write.kind === 'pass') chip.passEndDay = write.passEndDay;
  chip.loadLog = [write, ...chip.loadLog].slice(0, MAX_CARD_TOP_UP_COUNT);
}

function commitWrite(chip: Chip, mac: string): ChipResult {
  const { sessionKey, stagedWrite } = chip.volatileMemory ?? {};
  if (!sessionKey || !stagedWrite) return { response: STATUS_WORDS.wrongSequence };
  if (mac !== computeMac(sessionKey, 'commit', stagedWrite)) {
    return { response: STATUS_WORDS.wrongMac };
  }
  const committedWrite = decodeWrite(stagedWrite);
  applyWrite(chip, committedWrite);
  // A commit ends the session, so its commands cannot be replayed.
  chip.volatileMemory = {};
  const receipt = computeMac(sessionKey, 'receipt', stagedWrite);
  return { response: receipt + STATUS_WORDS.success, committedWrite };
}

/** Executes one command APDU, and mutates `chip`. */
export function executeCommand(chip: Chip, command: string): ChipResult {
  const apdu = decodeCommand(command);
  if (!apdu) return { response: STATUS_WORDS.wrongLength };
  switch (apdu.header) {
    case COMMAND_HEADERS.select:
      return selectApplication(chip, apdu.data);
    case COMMAND_HEADERS.authenticate:
      return startSession(chip, apdu.data);
    case COMMAND_HEADERS.stage:
      return stageWrite(chip, apdu.data);
    case COMMAND_HEADERS.commit:
      return commitWrite(chip, apdu.data);
    default:
      return { response: STATUS_WORDS.unknownInstruction };
  }
}
