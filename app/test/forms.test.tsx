import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {ApiError, NetworkError} from '../src/services/api/ApiError';
import {refreshQueries} from '../src/services/queryClient';
import {createFakeApi} from './fakeApi';
import {renderApp} from './support/renderApp';
import {pressButton} from './support/userActions';

async function fillBranchForm() {
  const fake = createFakeApi();
  const createBranch = jest.fn(fake.api.createBranch);
  await renderApp({api: {...fake.api, createBranch}, path: 'branches/form'});
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Riverside');
  return {fake, createBranch};
}

it('shows a validation error beside its field, and sends nothing', async () => {
  const {createBranch} = await fillBranchForm();
  fireEvent.changeText(screen.getByLabelText('Tax rate'), '101');
  await pressButton('Save branch');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter 100 or less');
  expect(createBranch).not.toHaveBeenCalled();
});

it('sends parsed values once on a double tap, then leaves without a question', async () => {
  const {fake, createBranch} = await fillBranchForm();
  let resolveRequest;
  createBranch.mockReturnValue(new Promise(resolve => (resolveRequest = resolve)));
  fireEvent.changeText(screen.getByLabelText('Currency'), ' eur ');
  fireEvent.changeText(screen.getByLabelText('Tax rate'), '7,5');
  const saveButton = screen.getByRole('button', {name: 'Save branch'});
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitFor(() => expect(saveButton).toBeBusy());
  await act(async () => resolveRequest(fake.branch));

  expect(await screen.findByText('Hello, Olivia Owner')).toBeOnTheScreen();
  expect(createBranch.mock.calls).toEqual([
    [expect.objectContaining({name: 'Riverside', currency: 'EUR', taxRatePct: '7.5000'})],
  ]);
});

it.each([
  ['forbidden', "You don't have permission to do this. Ask the owner."],
  ['timeout', 'No connection. Try again when you are back online.'],
])('shows a toast and keeps the form after the %s fault', async (fault, message) => {
  const {fake} = await fillBranchForm();
  fake.setFault(fault);
  await pressButton('Save branch');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Riverside');
});

it('shows a 422 beside its field until it is edited, and as a toast when no field has it', async () => {
  const {createBranch} = await fillBranchForm();
  const createRefusal = fieldErrors =>
    new ApiError(422, {code: 'validation_failed', message: 'invalid body', fieldErrors});
  createBranch.mockRejectedValueOnce(createRefusal({name: 'Choose another name'}));
  await pressButton('Save branch');
  expect(await screen.findByRole('alert')).toHaveTextContent('Choose another name');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Harbour');
  await waitFor(() => expect(screen.queryAllByRole('alert')).toHaveLength(0));

  createBranch.mockRejectedValueOnce(createRefusal({'lines.2.qty': 'Enter 1 or more'}));
  await pressButton('Save branch');
  expect(await screen.findByText('Line 3: Enter 1 or more')).toBeOnTheScreen();
});

it('retries with the same id, and changes it only when the user wants a second record', async () => {
  const {fake, createBranch} = await fillBranchForm();
  createBranch
    .mockRejectedValueOnce(new NetworkError('response lost'))
    .mockRejectedValueOnce(new ApiError(409, {code: 'id_conflict', message: 'content differs'}))
    .mockResolvedValueOnce(fake.branch);
  await pressButton('Save branch');
  await screen.findByText(/^No connection/);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Harbour');
  await pressButton('Save branch');
  await pressButton('Save a second one');

  await screen.findByText('Hello, Olivia Owner');
  const [firstId, secondId, thirdId] = createBranch.mock.calls.map(([input]) => input.id);
  expect(secondId).toBe(firstId);
  expect(thirdId).not.toBe(firstId);
});

it('asks before leaving an edited form', async () => {
  await fillBranchForm();
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Riverside');

  await pressButton('Back');
  await pressButton('Discard');
  expect(await screen.findByText('Hello, Olivia Owner')).toBeOnTheScreen();
});

it('offers a retry when a record has no cached copy and the request times out', async () => {
  const fake = createFakeApi();
  const getBranch = jest.fn().mockRejectedValue(new NetworkError('timeout'));
  await renderApp({
    api: {...fake.api, getBranch},
    path: `branches/form?branchId=${fake.branch.id}`,
  });
  await screen.findByText('Not available offline');

  getBranch.mockResolvedValue(fake.branch);
  await pressButton('Try again');

  expect(await screen.findByLabelText('Tax rate')).toHaveDisplayValue('10');
});

it('keeps edits through a change of the record and the loss of the permission', async () => {
  const fake = createFakeApi();
  const getBranch = jest.fn().mockResolvedValue(fake.branch);
  await renderApp({
    api: {...fake.api, getBranch},
    path: `branches/form?branchId=${fake.branch.id}`,
  });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Harbour');

  getBranch.mockResolvedValue({...fake.branch, name: 'Market', taxRatePct: '20.0000'});
  await act(refreshQueries);
  await screen.findByDisplayValue('20');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbour');

  Object.assign(fake.profile.member, {role: 'cashier', permissions: ['sell']});
  getBranch.mockRejectedValue(new ApiError(403, {code: 'permission_denied', message: 'not owner'}));
  await act(refreshQueries);
  await waitFor(() => expect(getBranch).toHaveBeenCalledTimes(4));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbour');
});
