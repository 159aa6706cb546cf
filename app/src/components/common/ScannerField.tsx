import {useIsFocused} from '@react-navigation/native';
import {type RefObject, useEffect, useRef, useState} from 'react';
import {type StyleProp, StyleSheet, type TextInput, type ViewStyle} from 'react-native';

import {createTaskQueue} from '../../services/asyncTasks';
import {useHasFocusedField} from '../../store/fieldFocusStore';
import {useOverlayStore} from '../../store/overlayStore';
import {createScanReader} from '../../utils/scanReader';
import {IconButton, TextField} from '../ui';
import {useOpenSheetCount} from '../ui/OverlayHost';

/** An input refuses the focus while its screen or sheet is still appearing. */
const FOCUS_RETRY_INTERVAL_MS = 100;

interface ScannerFieldProps {
  /** Called in scan order; a returned promise delays the next call. */
  onScan: (code: string) => unknown;
  placeholder?: string;
  isInSheet?: boolean;
  /** Invisible, but still reading scans. */
  isHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** While isActive, takes the focus whenever no other field has it. */
function useDefaultFocus(inputRef: RefObject<TextInput | null>, isActive: boolean): void {
  const hasFocusedField = useHasFocusedField();
  useEffect(() => {
    if (!isActive) {
      inputRef.current?.blur();
    } else if (!hasFocusedField) {
      let timer = setTimeout(function requestFocus() {
        // React Native ignores focus() for an input that it already assumes to be focused.
        inputRef.current?.blur();
        inputRef.current?.focus();
        timer = setTimeout(requestFocus, FOCUS_RETRY_INTERVAL_MS);
      }, 0);
      return () => clearTimeout(timer);
    }
  }, [inputRef, isActive, hasFocusedField]);
}

/** Reads a scanner that acts as a keyboard, with no tap and no on-screen keyboard. */
export function ScannerField({
  onScan,
  placeholder = 'Scan a barcode',
  isInSheet,
  isHidden,
  style,
}: ScannerFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const [scanReader] = useState(createScanReader);
  const [enqueueScan] = useState(createTaskQueue);
  const [isKeyboardRequested, setIsKeyboardRequested] = useState(false);
  const isScreenFocused = useIsFocused();
  const isUnderSheet = useOpenSheetCount() > (isInSheet ? 1 : 0);
  const isUnderDialog = useOverlayStore(state => state.confirmation !== null);
  const isActive = isScreenFocused && !isUnderSheet && !isUnderDialog;
  useDefaultFocus(inputRef, isActive);

  if (isKeyboardRequested && (isHidden || !isActive)) {
    setIsKeyboardRequested(false);
  }
  // The keyboard setting applies from the next focus, which useDefaultFocus then requests.
  useEffect(() => inputRef.current?.blur(), [isKeyboardRequested]);

  function submitText(text: string): void {
    const code = scanReader.getPendingText(text).trim();
    scanReader.markSubmitted(text);
    inputRef.current?.clear();
    setIsKeyboardRequested(false);
    if (code) {
      void enqueueScan(() => onScan(code));
    }
  }

  return (
    <TextField
      ref={inputRef}
      label="Barcode"
      isLabelHidden
      kind="code"
      placeholder={placeholder}
      autoComplete="off"
      enterKeyHint="done"
      showSoftInputOnFocus={isKeyboardRequested}
      submitBehavior="submit"
      // react-native-web reads this in place of submitBehavior.
      blurOnSubmit={false}
      onChangeText={text => scanReader.trackChange(text)}
      onSubmitEditing={event => submitText(event.nativeEvent.text)}
      trailing={
        !isHidden && (
          <IconButton
            icon={isKeyboardRequested ? 'keyboard-hide' : 'keyboard'}
            label={isKeyboardRequested ? 'Hide keyboard' : 'Type a code'}
            iconSize={20}
            onPress={() => setIsKeyboardRequested(!isKeyboardRequested)}
          />
        )
      }
      inputStyle={styles.input}
      style={isHidden ? styles.hidden : [style, isKeyboardRequested && styles.expanded]}
    />
  );
}

const styles = StyleSheet.create({
  input: {paddingRight: 0},
  // Wide enough to check all 13 digits of a typed barcode.
  expanded: {minWidth: 200},
  // Android gives no focus to a view without a size.
  hidden: {position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden'},
});
