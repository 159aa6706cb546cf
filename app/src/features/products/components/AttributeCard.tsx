import {useMemo, useRef, useState} from 'react';
import {StyleSheet, type TextInput, View} from 'react-native';

import {Card, Chip, IconButton, TextField} from '../../../components/ui';
import {FONTS, SPACING} from '../../../utils/theme';
import {type AttributeDraft, listValues, type ValueDraft} from '../attributeDrafts';
import {AttributeValueSheet} from './AttributeValueSheet';

interface AttributeCardProps {
  draft: AttributeDraft;
  example?: string;
  nameError?: string;
  valuesError?: string;
  onChange: (change: Partial<AttributeDraft>) => void;
  onRemove: () => void;
}

export function AttributeCard({
  draft,
  example = 'Cotton, Linen',
  nameError,
  valuesError,
  onChange,
  onRemove,
}: AttributeCardProps) {
  const [selectedValue, setSelectedValue] = useState<ValueDraft>();
  const valuesInputRef = useRef<TextInput>(null);
  const name = draft.name.trim() || 'Option';
  const hasValues = draft.values.length > 0;
  const valueChips = useMemo(
    () =>
      draft.values.map(value => (
        <Chip
          key={value.text}
          label={value.text}
          aria-label={`Edit ${value.text}`}
          onPress={() => setSelectedValue(value)}
        />
      )),
    [draft.values],
  );

  return (
    <Card aria-label={name} style={styles.card}>
      <View style={styles.nameRow}>
        <TextField
          label="Option name"
          isLabelHidden
          placeholder="Option name, e.g. Fabric"
          value={draft.name}
          error={nameError}
          autoFocus={!draft.name}
          enterKeyHint="next"
          onChangeText={text => onChange({name: text})}
          onSubmitEditing={() => valuesInputRef.current?.focus()}
          style={styles.nameField}
          inputStyle={styles.nameInput}
        />
        <IconButton
          icon="delete-outline"
          label={`Remove ${name}`}
          color="textSecondary"
          onPress={onRemove}
          style={styles.removeButton}
        />
      </View>
      {hasValues && <View style={styles.values}>{valueChips}</View>}
      <TextField
        ref={valuesInputRef}
        label={`${name} values`}
        isLabelHidden
        icon="add"
        placeholder={hasValues ? 'Add more' : `e.g. ${example}`}
        hint={
          hasValues
            ? 'Tap one to rename, move or remove it.'
            : 'Type them all, with commas between.'
        }
        value={draft.typedValues}
        error={valuesError}
        autoFocus={Boolean(draft.name) && !hasValues}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={typedValues => onChange({typedValues})}
        onSubmitEditing={() => onChange({values: listValues(draft), typedValues: ''})}
      />
      {selectedValue && (
        <AttributeValueSheet
          attributeName={name}
          values={draft.values}
          value={selectedValue}
          onChange={values => onChange({values})}
          onClose={() => setSelectedValue(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  nameRow: {flexDirection: 'row', gap: SPACING.xs},
  nameField: {flex: 1},
  nameInput: {fontFamily: FONTS.semiBold},
  removeButton: {marginTop: 3, marginRight: -SPACING.sm},
  values: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
