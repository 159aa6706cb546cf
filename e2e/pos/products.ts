export const SHIRT = {name: 'Linen shirt', basePrice: '50.00', barcode: '5000000000012', qty: 20};
export const SCARF = {name: 'Silk scarf', basePrice: '20.00', barcode: '5000000000029', qty: 20};
export const LATTE = {
  name: 'Caffè latte',
  basePrice: '4.00',
  barcode: '5000000000036',
  trackStock: false,
};
export const DRESS = {
  name: 'Wrap dress',
  basePrice: '80.00',
  qty: 2,
  attributes: [
    {name: 'Size', values: ['S', 'M']},
    {name: 'Colour', values: ['Red', 'Blue']},
  ],
};
