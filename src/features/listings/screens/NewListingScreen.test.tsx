import { fireEventAsync, screen } from '@testing-library/react-native';
import { navigationRef } from '@app/navigation/navigationRef';
import { createClock, createDish, createListing } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { renderWithProviders } from '@testing/renderWithProviders';
import { pressButton } from '@testing/userActions';
import { loadDraft } from '../draftStore';
import { NewListingScreen } from './NewListingScreen';

async function renderScreen(
  dishes,
  options = { params: { dishId: 'dish-1' } },
) {
  fakeApi.respond('get', '/dishes', { items: dishes, nextCursor: null });
  fakeApi.respond('get', '/listings', { items: [], nextCursor: null });
  await renderWithProviders(NewListingScreen, options);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows the most-used dish first', async () => {
  await renderScreen(
    [
      createDish({ name: 'Apple pie', listingCount: 1 }),
      createDish({ id: 'dish-2', name: 'Soup', listingCount: 4 }),
    ],
    {},
  );

  const [firstTile] = await screen.findAllByRole('button', { name: /£9\.00/ });

  expect(firstTile).toHaveAccessibleName('Soup, £9.00');
});

it('offers a different last price as a chip', async () => {
  await renderScreen([createDish({ lastPricePence: 300 })]);

  await fireEventAsync.press(
    await screen.findByRole('checkbox', { name: 'Last time £3.00' }),
  );

  expect(screen.getByText('You earn £2.70 each')).toBeOnTheScreen();
});

it('refuses a typed price outside the range', async () => {
  await renderScreen([createDish()]);
  await pressButton('Edit price, £4.50');

  await fireEventAsync.changeText(screen.getByLabelText('Price'), '6.31');
  await pressButton('Save price');

  expect(
    await screen.findByText('Choose a price from £1.80 to £6.30.'),
  ).toBeOnTheScreen();
});

it('disables Post when less than 15 minutes of the day remain', async () => {
  await renderScreen([createDish()], {
    params: { dishId: 'dish-1' },
    clock: createClock({ now: '2027-01-10T23:50:00Z' }),
  });

  expect(
    await screen.findByText(/less than 15 minutes of today/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post 1 portion' })).toBeDisabled();
});

it('says so when a retry returns a listing without the later edits', async () => {
  await renderScreen([createDish()]);
  fakeApi.respond('post', '/listings', createListing({ quantity: 1 }));
  await pressButton('Increase portions');

  await pressButton('Post 2 portions');

  expect(await screen.findByText('Already posted')).toBeOnTheScreen();
});

it('asks before discarding an edited draft', async () => {
  await renderScreen([createDish()]);
  await pressButton('Increase portions');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('erases the stored draft when it is discarded', async () => {
  await renderScreen([createDish()]);
  await pressButton('Increase portions');
  await pressButton('Close');

  await pressButton('Discard changes');

  expect(loadDraft([createDish()], createClock())).toBeUndefined();
});

it('erases the stored draft when it is posted', async () => {
  await renderScreen([createDish()]);
  const listing = createListing({ quantity: 2 });
  fakeApi.respond('post', '/listings', listing);
  await pressButton('Increase portions');

  await pressButton('Post 2 portions');
  await screen.findByText('Posted');

  expect(loadDraft([createDish()], createClock())).toBeUndefined();
});

it('closes when a post succeeds while another screen covers it', async () => {
  await renderScreen([createDish()]);
  fakeApi.respond('post', '/listings', () => {
    navigationRef.navigate('Previous');
    return createListing({ quantity: 1 });
  });

  await pressButton('Post 1 portion');
  await screen.findByText('Posted');

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
    'Previous',
    'Previous',
  ]);
});
