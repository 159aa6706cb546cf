import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useCanOpen} from '../../../navigation/screenDefinition';
import type {CatalogVariant} from '../../../services/catalog/catalogTypes';
import {useCatalog} from '../../../services/catalog/hooks';
import {SPACING} from '../../../utils/theme';
import {Chip, Notice} from '../../ui';
import {AttachCodeSheet} from './AttachCodeSheet';

/** Holds each unmatched scan, and replays it through onResolved once the catalog has its code. */
export function useUnknownCodes(onResolved: (variant: CatalogVariant) => void) {
  const catalog = useCatalog();
  const scansRef = useRef<string[]>([]);
  const [codes, setCodes] = useState<string[]>([]);

  function setScans(scans: string[]) {
    scansRef.current = scans;
    setCodes([...new Set(scans)]);
  }

  const replayScans = useEffectEvent(() => {
    const variants = scansRef.current.flatMap(code => catalog.findByCode(code) ?? []);
    if (variants.length > 0) {
      setScans(scansRef.current.filter(code => !catalog.findByCode(code)));
      variants.forEach(onResolved);
    }
  });
  useEffect(() => catalog.store.subscribe(() => replayScans()), [catalog]);

  return {
    codes,
    addCode: (code: string) => setScans([...scansRef.current, code]),
    removeCode: (code: string) => setScans(scansRef.current.filter(scan => scan !== code)),
  };
}

/** Not a dialog, so the scans that follow an unknown one are still read. */
export function UnknownCodeNotice({
  codes,
  onSkip,
}: {
  codes: string[];
  onSkip: (code: string) => void;
}) {
  const navigation = useNavigation();
  const canEditProducts = useCanOpen()('ProductForm');
  const [attachedCode, setAttachedCode] = useState<string>();
  const [code] = codes;
  if (code === undefined) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={codes.length > 1 ? `Unknown barcode (1 of ${codes.length})` : 'Unknown barcode'}
      message={canEditProducts ? code : `Ask someone who manages products to add ${code}.`}>
      <View style={styles.actions}>
        {canEditProducts && (
          <>
            <Chip
              label="New product"
              onPress={() => navigation.navigate('ProductForm', {barcode: code})}
            />
            <Chip label="Attach" onPress={() => setAttachedCode(code)} />
          </>
        )}
        <Chip label="Skip" onPress={() => onSkip(code)} />
      </View>
      {attachedCode === code && (
        <AttachCodeSheet code={code} onClose={() => setAttachedCode(undefined)} />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
