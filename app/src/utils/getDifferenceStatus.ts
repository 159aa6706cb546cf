import type {Status} from '../components/ui';
import {formatQty} from './formatNumber';

/** difference is a counted or delivered quantity minus the expected one. */
export function getDifferenceStatus(difference: number | undefined): Status | undefined {
  if (!difference) {
    return undefined;
  }
  return difference < 0
    ? {label: `${formatQty(-difference)} short`, icon: 'arrow-downward', tone: 'warning'}
    : {label: `${formatQty(difference)} extra`, icon: 'arrow-upward', tone: 'info'};
}
