import {formatAttrs, isSameName, LIMITS, type Variant} from '@plumtill/domain';
import {randomUUID} from 'expo-crypto';

import {Chip, ChipRow, FieldError, Notice, Section, Text} from '../../../components/ui';
import {formatCount, formatQty} from '../../../utils/formatNumber';
import {createAttributeDraft} from '../attributeDrafts';
import type {ProductFormModel} from '../useProductForm';
import {AttributeCard} from './AttributeCard';

const SUGGESTED_ATTRIBUTES = [
  {name: 'Size', example: 'S, M, L'},
  {name: 'Colour', example: 'Black, Navy, Red'},
];
const MAX_NAMED_VARIANT_COUNT = 4;

function listVariantLabels(variants: Variant[]): string {
  const labels = variants.slice(0, MAX_NAMED_VARIANT_COUNT).map(({attrs}) => formatAttrs(attrs));
  const omittedCount = variants.length - labels.length;
  return labels.join(' · ') + (omittedCount > 0 ? ` and ${omittedCount} more` : '');
}

export function AttributeList({form}: {form: ProductFormModel}) {
  const {
    attributeDrafts: drafts,
    attributeErrors: errors,
    removedVariants,
    setAttributeDrafts,
  } = form;
  const unusedSuggestions = SUGGESTED_ATTRIBUTES.filter(
    ({name}) => !drafts.some(draft => isSameName(draft.name, name)),
  );
  const limitError =
    form.combinationCount > LIMITS.productVariantCount
      ? `That makes ${formatQty(form.combinationCount)} variants. A product can have ${formatQty(LIMITS.productVariantCount)}.`
      : undefined;

  function addAttribute(name: string) {
    setAttributeDrafts([...drafts, createAttributeDraft(randomUUID(), {name, values: []})]);
  }

  return (
    <Section title="Options">
      {drafts.length === 0 && (
        <Text variant="detail" color="textSecondary">
          Does it come in sizes or colours? Each combination becomes a variant.
        </Text>
      )}
      {drafts.map((draft, index) => {
        const {name: nameError, values: valueErrors} = errors?.[index] ?? {};
        return (
          <AttributeCard
            key={draft.key}
            draft={draft}
            example={SUGGESTED_ATTRIBUTES.find(({name}) => isSameName(name, draft.name))?.example}
            nameError={nameError?.message}
            valuesError={valueErrors?.message ?? valueErrors?.find?.(Boolean)?.message}
            onChange={change =>
              setAttributeDrafts(
                drafts.map(other => (other === draft ? {...draft, ...change} : other)),
              )
            }
            onRemove={() => setAttributeDrafts(drafts.filter(other => other !== draft))}
          />
        );
      })}
      <FieldError message={limitError ?? errors?.message} />
      {drafts.length < LIMITS.productAttributeCount && (
        <ChipRow>
          {unusedSuggestions.map(({name}) => (
            <Chip
              key={name}
              icon="add"
              label={name}
              aria-label={`Add ${name}`}
              onPress={() => addAttribute(name)}
            />
          ))}
          <Chip icon="add" label="Other option" onPress={() => addAttribute('')} />
        </ChipRow>
      )}
      {removedVariants.length > 0 && (
        <Notice
          tone="warning"
          title={`Saving archives ${formatCount(removedVariants.length, 'variant')}`}
          message={listVariantLabels(removedVariants)}
        />
      )}
    </Section>
  );
}
