import {type Attribute, type EditedAttribute, splitAttributeValues} from '@plumtill/domain';

export interface ValueDraft {
  text: string;
  /** The text before any renaming in this form. */
  originalText: string;
}

export interface AttributeDraft {
  /** Identifies the attribute while its name is being typed. */
  key: string;
  name: string;
  values: ValueDraft[];
  /** The content of the "Add values" field, which counts without being confirmed. */
  typedValues: string;
}

function createValueDraft(text: string): ValueDraft {
  return {text, originalText: text};
}

export function createAttributeDraft(key: string, {name, values}: Attribute): AttributeDraft {
  return {key, name, values: values.map(createValueDraft), typedValues: ''};
}

/** values, followed by the typed values that repeat no earlier one. */
export function listValues({values, typedValues}: AttributeDraft): ValueDraft[] {
  const valuesByName = new Map<string, ValueDraft>();
  for (const value of [...values, ...splitAttributeValues(typedValues).map(createValueDraft)]) {
    const name = value.text.toLowerCase();
    valuesByName.set(name, valuesByName.get(name) ?? value);
  }
  return [...valuesByName.values()];
}

export function toEditedAttribute(draft: AttributeDraft): EditedAttribute {
  return {
    name: draft.name.trim(),
    values: listValues(draft).map(value => value.text),
    renamedValues: draft.values
      .filter(value => value.text !== value.originalText)
      .map(value => ({from: value.originalText, to: value.text})),
  };
}
