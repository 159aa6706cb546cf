import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

export type PaperWidthMm = 58 | 80;

interface PrinterState {
  paperWidthMm: PaperWidthMm;
}

/** Per device, not per member: the printer stays at the till when the cashier changes. */
export const usePrinterStore = create<PrinterState>()(
  persist((): PrinterState => ({paperWidthMm: 80}), {
    name: 'printer',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
