import { useEffect, useState } from 'react';

import {
  type DiscoveredDevice,
  getPrinterErrorCode,
  type PrinterErrorCode,
} from '@/core/printing/printer-transport';
import { useServices } from '@/presentation/database/services-context';

interface ScanState {
  isScanning: boolean;
  /** In the order of discovery, so that a row does not move under the user's finger. */
  devices: DiscoveredDevice[];
  errorCode: PrinterErrorCode | null;
}

interface PrinterScan extends ScanState {
  restartScan(): void;
  stopScan(): void;
}

const INITIAL_STATE: ScanState = { isScanning: true, devices: [], errorCode: null };

/** A device advertises many times a second, and its name can arrive later than its services. */
function addDevice(state: ScanState, device: DiscoveredDevice): ScanState {
  const knownDevice = state.devices.find(({ id }) => id === device.id);
  if (!knownDevice) return { ...state, devices: [...state.devices, device] };
  const name = device.name === device.id ? knownDevice.name : device.name;
  const isLikelyPrinter = knownDevice.isLikelyPrinter || device.isLikelyPrinter;
  if (name === knownDevice.name && isLikelyPrinter === knownDevice.isLikelyPrinter) return state;
  const devices = state.devices.map((other) =>
    other === knownDevice ? { ...other, name, isLikelyPrinter } : other,
  );
  return { ...state, devices };
}

/** Scans from mount until the scan times out, `stopScan` is called or the component unmounts. */
export function usePrinterScan(): PrinterScan {
  const { printerTransport } = useServices();
  const [state, setState] = useState(INITIAL_STATE);
  // Each new object starts a scan, and null stops it.
  const [scanRequest, setScanRequest] = useState<object | null>({});

  useEffect(() => {
    if (scanRequest === null) return;
    const controller = new AbortController();
    function finishScan(errorCode: PrinterErrorCode | null): void {
      if (!controller.signal.aborted) setState((current) => ({ ...current, isScanning: false, errorCode }));
    }
    printerTransport
      .scan((device) => setState((current) => addDevice(current, device)), controller.signal)
      .then(
        () => finishScan(null),
        (error: unknown) => finishScan(getPrinterErrorCode(error)),
      );
    return () => controller.abort();
  }, [printerTransport, scanRequest]);

  return {
    ...state,
    isScanning: state.isScanning && scanRequest !== null,
    restartScan() {
      setState(INITIAL_STATE);
      setScanRequest({});
    },
    stopScan: () => setScanRequest(null),
  };
}
