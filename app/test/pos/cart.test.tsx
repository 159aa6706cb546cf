import {fireEvent, screen} from '@testing-library/react-native';

import {createPosFixture, renderPos} from '../support/posScreen';
import {pressControls, pressKeypad, submitScan} from '../support/userActions';

it('separates scans that arrive before the field is cleared', async () => {
  const {fake} = await createPosFixture();
  fake.addProduct({name: 'Silk scarf', price: '20.00', stock: 5, barcode: '222'});
  await renderPos(fake.api);

  for (const text of ['111', '111222', '111222222', '111', '111']) {
    await submitScan(text);
  }

  expect(screen.getByLabelText('Quantity of Linen shirt: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity of Silk scarf: 2')).toBeOnTheScreen();
});

it('opens the on-screen keyboard only for a code that is typed by hand', async () => {
  const {fake, shirt} = await createPosFixture();
  await renderPos(fake.api);
  const field = screen.getByLabelText('Barcode');
  expect(field).toHaveProp('showSoftInputOnFocus', false);

  await pressControls('Type a code');
  expect(field).toHaveProp('showSoftInputOnFocus', true);
  await submitScan(` ${shirt.sku.toLowerCase()} `);

  expect(screen.getByText('1 × Linen shirt')).toBeOnTheScreen();
  expect(field).toHaveProp('showSoftInputOnFocus', false);
});

it('filters tiles by category and subcategory, and searches across them', async () => {
  const {fake} = await createPosFixture();
  const cafe = fake.addCategory('Café');
  const drinks = fake.addCategory('Drinks', cafe.id);
  fake.addProduct({name: 'Croissant', price: '3.00', categoryId: cafe.id});
  fake.addProduct({name: 'Espresso', price: '2.00', categoryId: drinks.id, trackStock: false});
  await renderPos(fake.api);
  const listTiles = () =>
    ['Croissant', 'Espresso', 'Linen shirt'].filter(name => screen.queryByText(name));

  await pressControls('Café');
  expect(listTiles()).toEqual(['Croissant', 'Espresso']);
  await pressControls('Drinks');
  expect(listTiles()).toEqual(['Espresso']);
  fireEvent.changeText(screen.getByLabelText('Search products'), 'SHIRT lin');
  expect(listTiles()).toEqual(['Linen shirt']);
});

it('refuses a quantity above the stock, unless the server has received more', async () => {
  const {fake, shirt} = await createPosFixture();
  await renderPos(fake.api);
  await pressControls('Linen shirt', 'Quantity of Linen shirt: 1');
  await pressKeypad('4');

  await pressControls('Set quantity');
  expect(await screen.findByText('Only 3 of Linen shirt left.')).toBeOnTheScreen();

  shirt.qty = 10;
  await pressControls('Set quantity');
  expect(await screen.findByText('Charge £220.00')).toBeOnTheScreen();
});

it('refuses a discount above the line, and asks before one above 20%', async () => {
  const {fake} = await createPosFixture();
  await renderPos(fake.api);
  await pressControls('Linen shirt', 'Increase Linen shirt', 'Cart, 2 items');
  await pressControls('Discount Linen shirt', 'Amount');
  await pressKeypad('300');
  await pressControls('Apply');
  expect(screen.getByText("The discount can't be more than 100.00")).toBeOnTheScreen();

  await pressControls('Delete digit', 'Apply');
  expect(await screen.findByText('30% off Linen shirt')).toBeOnTheScreen();
  await pressControls('Give discount', 'Decrease Linen shirt', 'Charge £22.00');

  expect(await screen.findByText('60% off Linen shirt')).toBeOnTheScreen();
  await pressControls('Cancel');
  expect(screen.queryByText('Exact cash')).toBeNull();
});
