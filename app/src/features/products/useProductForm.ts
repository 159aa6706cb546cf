import {
  type CreateProductInput,
  createProductSchema,
  type Product,
  type UpdateProductInput,
} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';

import {useApiForm, useLeaveConfirmation} from '../../components/form';
import {useApi} from '../../services/appServices';
import {useCatalog} from '../../services/catalog/hooks';
import {useActiveBranch} from '../../store/sessionStore';
import type {AttributeDraft} from './attributeDrafts';
import {useHomeCurrency} from '../../hooks/useHomeCurrency';
import {useVariantEditor} from './useVariantEditor';
import type {BaseAmounts, VariantField} from './variantFields';
import type {VariantRow} from './variantRows';

/** attributes and variants hold only errors here: their values are in useVariantEditor. */
type ProductValues = Partial<CreateProductInput> & BaseAmounts & {currency: string};

export type ProductFormModel = ReturnType<typeof useProductForm>;
export type ProductControl = ProductFormModel['control'];

export function useProductForm(product: Product | undefined, initialBarcode?: string) {
  const api = useApi();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const homeCurrency = useHomeCurrency();
  const branchCurrency = useActiveBranch().currency;
  const editor = useVariantEditor(product, initialBarcode);
  const savedValues: ProductValues = {
    name: product?.name ?? '',
    categoryId: product?.categoryId ?? null,
    basePrice: product?.basePrice ?? '',
    baseCost: product?.baseCost ?? '',
    taxable: product?.taxable ?? true,
    trackStock: product?.trackStock ?? true,
    currency: product ? (product.currency ?? homeCurrency) : branchCurrency,
  };

  /** Leaves out what the user did not change, which a colleague may have edited meanwhile. */
  function selectChanges({attributes, ...input}: CreateProductInput): UpdateProductInput {
    const changes = Object.entries(input).filter(
      ([field, value]) => value !== savedValues[field as keyof ProductValues],
    );
    return {
      ...Object.fromEntries(changes),
      attributes: editor.hasEditedAttributes ? attributes : undefined,
    };
  }

  const form = useApiForm({
    schema: z.preprocess(
      (values: ProductValues) => ({
        ...values,
        baseCost: values.baseCost.trim() || '0',
        ...editor.buildInput(values),
      }),
      createProductSchema,
    ),
    values: savedValues,
    shouldConfirmLeave: false,
    getFieldLabel: path => {
      const [list, index] = path.split('.');
      return list === 'variants'
        ? editor.rows[Number(index)]?.label
        : editor.attributeDrafts[Number(index)]?.name;
    },
    request: async (input, id) => {
      const savedProduct = await (product
        ? api.updateProduct(product.id, selectChanges(input))
        : api.createProduct({...input, id}));
      // The previous screen may look the product up as soon as this one closes.
      await catalog.refreshProduct(savedProduct.id);
    },
    successMessage: 'Product saved',
    onSuccess: () => closeForm(),
  });
  const {control, clearErrors} = form;
  const {errors} = form.formState;
  const allowLeaving = useLeaveConfirmation(form.isDirty || editor.isDirty);
  const [basePrice, baseCost, trackStock, currency] = useWatch({
    control,
    name: ['basePrice', 'baseCost', 'trackStock', 'currency'],
  });

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  return {
    ...editor,
    product,
    control,
    trackStock,
    currency,
    basePrice,
    baseCost,
    attributeErrors: errors.attributes,
    variantErrors: errors.variants,
    isPending: form.isPending,
    submit: form.submit,
    closeForm,
    setAttributeDrafts: (drafts: AttributeDraft[]) => {
      clearErrors(['attributes', 'variants']);
      editor.setAttributeDrafts(drafts);
    },
    setText: (rows: VariantRow[], field: VariantField, text: string) => {
      if (errors.variants) {
        clearErrors(rows.map(row => `variants.${editor.rows.indexOf(row)}.${field}` as const));
      }
      editor.editRows(rows, {[field]: text});
    },
  };
}
