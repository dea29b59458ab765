import { usbSerial } from '../../../modules/usb-serial';
import type { Transport } from '../transport.types';

/** Android's transport. Browsers get `transport.web.ts`, and the demo `transport.demo.ts`. */
export function createTransport(): Transport {
  return {
    list: () => usbSerial.list(),
    hasPermission: (id) => usbSerial.hasPermission(id),
    requestPermission: (id) => usbSerial.requestPermission(id),
    open: (id, baud) => usbSerial.open(id, baud),
    write: (bytes) => usbSerial.write(bytes),
    close: () => usbSerial.close(),
    closeAfter: (ms) => usbSerial.closeAfter(ms),
    on(name, listener) {
      const subscription = usbSerial.addListener(name, ({ value }) => listener(value));
      return () => subscription.remove();
    },
  };
}
