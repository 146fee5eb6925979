import { createHmac } from 'node:crypto';

// The byte formats that the chip and its terminals share. All bytes are upper-case hex strings.

export const APPLICATION_ID = 'F053414C44494B41';

/** CLA, INS, P1 and P2 of each ISO 7816-4 command. */
export const COMMAND_HEADERS = {
  select: '00A40400',
  authenticate: '80820000',
  stage: '80D60000',
  commit: '80C70000',
} as const;

export const STATUS_WORDS = {
  success: '9000',
  wrongLength: '6700',
  wrongMac: '6982',
  wrongSequence: '6985',
  applicationNotFound: '6A82',
  unknownInstruction: '6D00',
} as const;

const MAC_HEX_LENGTH = 32;
const REFERENCE_PATTERN = /.{32}/g;
const WRITE_KINDS = ['wallet', 'pass', 'fare'] as const;

/** Separates the uses of a key, so that one message cannot be replayed as another. */
type MacPurpose = 'session' | 'proof' | 'stage' | 'commit' | 'receipt';

/** The response to AUTHENTICATE. */
export interface CardProof {
  /** 12 digits, as 6 BCD bytes. */
  cardNumber: string;
  counter: number;
  /** 8 bytes. */
  cardChallenge: string;
  balanceCents: number;
  loadReferences: string[];
}

export interface ChipWrite {
  kind: (typeof WRITE_KINDS)[number];
  /** 16 bytes. For the load of an order, its id. */
  reference: string;
  amountCents: number;
  /** The last valid day of a pass, in days since 1970. 0 for other kinds. */
  passEndDay: number;
}

export function encodeHex(bytes: Buffer): string {
  return bytes.toString('hex').toUpperCase();
}

export function encodeReference(uuid: string): string {
  return uuid.replaceAll('-', '').toUpperCase();
}

function encodeInt32(value: number): string {
  const bytes = Buffer.alloc(4);
  bytes.writeInt32BE(value);
  return encodeHex(bytes);
}

export function computeMac(key: string, purpose: MacPurpose, message: string): string {
  const hmac = createHmac('sha256', Buffer.from(key, 'hex')).update(purpose).update(message, 'hex');
  return encodeHex(hmac.digest()).slice(0, MAC_HEX_LENGTH);
}

export function appendMac(key: string, purpose: MacPurpose, message: string): string {
  return message + computeMac(key, purpose, message);
}

export function removeMac(signedMessage: string): string {
  return signedMessage.slice(0, -MAC_HEX_LENGTH);
}

export function hasValidMac(key: string, purpose: MacPurpose, signedMessage: string): boolean {
  return signedMessage === appendMac(key, purpose, removeMac(signedMessage));
}

export function deriveSessionKey(
  cardKey: string,
  terminalChallenge: string,
  proof: CardProof,
): string {
  return computeMac(cardKey, 'session', terminalChallenge + proof.cardChallenge);
}

export function encodeCommand(name: keyof typeof COMMAND_HEADERS, data: string): string {
  return `${COMMAND_HEADERS[name]}${encodeHex(Buffer.of(data.length / 2))}${data}00`;
}

/** Returns null unless `command` is a header, Lc, that many bytes of data and an optional Le. */
export function decodeCommand(command: string): { header: string; data: string } | null {
  const bytes = Buffer.from(command, 'hex');
  const dataEnd = 5 + (bytes[4] ?? 0);
  if (bytes.length !== dataEnd && bytes.length !== dataEnd + 1) return null;
  return { header: encodeHex(bytes.subarray(0, 4)), data: encodeHex(bytes.subarray(5, dataEnd)) };
}

export function isCommitCommand(command: string): boolean {
  return decodeCommand(command)?.header === COMMAND_HEADERS.commit;
}

export function encodeProof(proof: CardProof): string {
  return [
    proof.cardNumber,
    encodeInt32(proof.counter),
    proof.cardChallenge,
    encodeInt32(proof.balanceCents),
    ...proof.loadReferences,
  ].join('');
}

export function decodeProof(data: string): CardProof | null {
  const bytes = Buffer.from(data, 'hex');
  if (bytes.length < 22) return null;
  return {
    cardNumber: encodeHex(bytes.subarray(0, 6)),
    counter: bytes.readInt32BE(6),
    cardChallenge: encodeHex(bytes.subarray(10, 18)),
    balanceCents: bytes.readInt32BE(18),
    loadReferences: encodeHex(bytes.subarray(22)).match(REFERENCE_PATTERN) ?? [],
  };
}

export function encodeWrite(write: ChipWrite): string {
  return [
    encodeHex(Buffer.of(WRITE_KINDS.indexOf(write.kind))),
    write.reference,
    encodeInt32(write.amountCents),
    encodeInt32(write.passEndDay),
  ].join('');
}

/** `data` must have passed the MAC check. */
export function decodeWrite(data: string): ChipWrite {
  const bytes = Buffer.from(data, 'hex');
  return {
    kind: WRITE_KINDS[bytes.readUInt8(0)]!,
    reference: encodeHex(bytes.subarray(1, 17)),
    amountCents: bytes.readInt32BE(17),
    passEndDay: bytes.readInt32BE(21),
  };
}
