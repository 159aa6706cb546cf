import type {ApiClient} from '@plumtill/app/src/services/api/apiClient';
import {generateCombinations, type Product} from '@plumtill/domain';

type ProductRow = [name: string, price: string, cost: string, options?: Record<string, string[]>];

interface Department {
  name: string;
  trackStock: boolean;
  /** Products by subcategory name. */
  products: Record<string, ProductRow[]>;
}

const SIZES = ['S', 'M', 'L', 'XL'];
const SHOE_SIZES = ['38', '39', '40', '41', '42'];
const CUP_SIZES = {Size: ['Regular', 'Large']};

const DEPARTMENTS: Department[] = [
  {
    name: 'Clothing',
    trackStock: true,
    products: {
      Tops: [
        ['Linen shirt', '47.90', '19.50', {Size: SIZES, Colour: ['White', 'Blue', 'Sage']}],
        ['Cotton T-shirt', '18.00', '6.20', {Size: SIZES, Colour: ['White', 'Black']}],
        ['Merino jumper', '79.00', '34.00', {Size: SIZES, Colour: ['Oat', 'Plum']}],
      ],
      'Trousers and dresses': [
        ['Straight jeans', '64.50', '27.80', {Waist: ['28', '30', '32', '34']}],
        ['Wrap dress', '72.00', '29.40', {Size: SIZES, Colour: ['Navy', 'Rust']}],
      ],
    },
  },
  {
    name: 'Shoes and bags',
    trackStock: true,
    products: {
      Shoes: [
        ['Canvas trainers', '55.00', '22.00', {Size: SHOE_SIZES, Colour: ['White', 'Navy']}],
        ['Chelsea boots', '129.00', '58.00', {Size: SHOE_SIZES}],
      ],
      Bags: [
        ['Leather tote', '98.00', '41.00', {Colour: ['Tan', 'Black']}],
        ['Cotton shopper', '6.50', '1.90'],
      ],
    },
  },
  {
    name: 'Cosmetics',
    trackStock: true,
    products: {
      'Make-up': [['Matte lipstick', '16.50', '5.10', {Shade: ['Rosé', 'Coral', 'Berry']}]],
      'Skin care': [
        ['Hand cream 50 ml', '9.90', '3.30'],
        ['Lip balm', '4.50', '1.25'],
      ],
    },
  },
  {
    name: 'Café',
    trackStock: false,
    products: {
      Drinks: [
        ['Espresso', '2.80', '0.45'],
        ['Caffè latte', '4.20', '0.90', CUP_SIZES],
        ['Mint tea', '3.00', '0.35'],
      ],
      Pastries: [
        ['Butter croissant', '3.40', '1.10'],
        ['Plum tart', '4.80', '1.60'],
      ],
    },
  },
];

/** An EAN-13 with prefix 200, which GS1 reserves for in-store use. */
function buildBarcode(serialNumber: number): string {
  const digits = `200${String(serialNumber).padStart(9, '0')}`;
  const weightedSum = [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1),
    0,
  );
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

export async function createDemoCatalog(owner: ApiClient): Promise<Product[]> {
  const products: Product[] = [];
  let serialNumber = 0;
  for (const {name: departmentName, trackStock, products: rowsByCategory} of DEPARTMENTS) {
    const department = await owner.createCategory({name: departmentName});
    for (const [categoryName, rows] of Object.entries(rowsByCategory)) {
      const category = await owner.createCategory({name: categoryName, parentId: department.id});
      for (const [name, basePrice, baseCost, options = {}] of rows) {
        const attributes = Object.entries(options).map(([name, values]) => ({name, values}));
        const variants = generateCombinations(attributes).map(attrs => ({
          attrs,
          barcode: trackStock ? buildBarcode(++serialNumber) : null,
          price: attrs.Size === 'Large' ? '4.90' : basePrice,
          lowStockLevel: 2,
        }));
        products.push(
          await owner.createProduct({
            name,
            basePrice,
            baseCost,
            taxable: true,
            trackStock,
            categoryId: category.id,
            attributes,
            variants,
          }),
        );
      }
    }
  }
  return products;
}
