import {type ReactNode, useLayoutEffect} from 'react';
import {Keyboard, Modal} from 'react-native';

export interface ModalLayerProps {
  /** The accessible name. */
  label: string;
  /** Called for Android's back button and the Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * A covered field would keep its focus and its keyboard. As an earlier sibling of the overlay,
 * this runs before a field of the overlay takes the focus.
 */
export function KeyboardDismissal() {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

export function ModalLayer({label, ...modalProps}: ModalLayerProps) {
  return (
    <>
      <KeyboardDismissal />
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={label}
        supportedOrientations={['portrait', 'landscape']}
        {...modalProps}
      />
    </>
  );
}
