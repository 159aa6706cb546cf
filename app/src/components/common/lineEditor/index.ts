export {GuardedFormField} from './GuardedTextField';
export {LineCard, LineFigure} from './LineCard';
export {LineEditorScreen} from './LineEditorScreen';
export {LineCostField, type LineProps, LineQtyField} from './LineFields';
export {
  type EditorLine,
  getDefaultUnitCost,
  incrementLine,
  type LineStore,
  parseLine,
  toCostedQty,
  useLines,
  useLineStore,
} from './lineStore';
export {ScannedLinesScreen} from './ScannedLinesScreen';
export {useLineForm} from './useLineForm';
export {type LineLookup, useLineLookup} from './useLineLookup';
