import {ScannerField} from '../../../components/common/ScannerField';
import {Sheet, type SheetProps} from '../../../components/ui';
import {usePos} from '../posContext';

/** A sheet in which a scan still reaches the cart, and so its Enter key presses no button. */
export function PosSheet({children, ...props}: SheetProps) {
  const {addScannedCode} = usePos();
  return (
    <Sheet {...props}>
      <ScannerField isInSheet isHidden onScan={addScannedCode} />
      {children}
    </Sheet>
  );
}
