import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {createPersistStorage} from './persistStorage';

export type PaperWidthMm = 58 | 80;

interface PrinterState {
  paperWidthMm: PaperWidthMm;
}

/** Per device, not per member: the printer stays at the till when the cashier changes. */
export const usePrinterStore = create<PrinterState>()(
  persist((): PrinterState => ({paperWidthMm: 80}), {
    name: 'printer',
    version: 1,
    storage: createPersistStorage(),
  }),
);
