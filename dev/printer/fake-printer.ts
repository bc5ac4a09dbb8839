import { decodeEscPos, type PaperElement } from './decode-escpos';

export interface FakeCharacteristic {
  serviceUuid: string;
  uuid: string;
  properties: ('write' | 'writeWithoutResponse' | 'notify')[];
}

const POS_CHARACTERISTICS: FakeCharacteristic[] = [
  { serviceUuid: '1800', uuid: '2a00', properties: ['write'] },
  { serviceUuid: '18f0', uuid: '2af0', properties: ['notify'] },
  { serviceUuid: '18f0', uuid: '2af1', properties: ['write', 'writeWithoutResponse'] },
];

const PAPER_PRESENT_STATUS = 0x12;
const PAPER_END_STATUS = 0x72;

/** A Bluetooth LE peripheral that keeps the bytes that it receives, across connections, as a printer does. */
export class FakePrinter {
  id = 'DC:0D:30:58:05:01';
  name: string | null = 'POS-5805';
  advertisedServiceUuids: string[] = ['18f0'];
  characteristics = POS_CHARACTERISTICS;
  /** Null refuses MTU and priority requests. */
  maxMtu: number | null = 185;
  isOn = true;
  hasPaper = true;
  answersStatus = true;
  /** While true, a write neither completes nor fails. */
  isStalled = false;
  /** The link drops once, after this many more bytes. */
  bytesUntilDisconnect = Infinity;
  isConnected = false;
  connectionCount = 0;
  receivedBytes: number[] = [];
  writes: { uuid: string; length: number; hasResponse: boolean }[] = [];
  onNotify: ((byte: number) => void) | null = null;

  constructor(fields: Partial<FakePrinter> = {}) {
    Object.assign(this, fields);
  }

  receiveBytes(bytes: Uint8Array): void {
    const deliveredBytes = bytes.subarray(0, this.bytesUntilDisconnect);
    this.receivedBytes.push(...deliveredBytes);
    this.bytesUntilDisconnect -= deliveredBytes.length;
    if (deliveredBytes.length < bytes.length) {
      this.isConnected = false;
      this.bytesUntilDisconnect = Infinity;
    } else if (this.answersStatus && this.hasStatusRequest()) {
      this.onNotify?.(this.hasPaper ? PAPER_PRESENT_STATUS : PAPER_END_STATUS);
    }
  }

  getSlips(): PaperElement[][] {
    return decodeEscPos(Uint8Array.from(this.receivedBytes)).slips;
  }

  private hasStatusRequest(): boolean {
    if (this.receivedBytes.slice(-3).join() !== '16,4,4') return false;
    const { statusRequestOffsets } = decodeEscPos(Uint8Array.from(this.receivedBytes));
    return statusRequestOffsets.at(-1) === this.receivedBytes.length;
  }
}
