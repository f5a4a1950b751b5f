import { screen } from '@testing-library/react-native';
import { fakeApi } from '@testing/fakeApi';
import { createBalance } from '@testing/moneyFactories';
import { renderWithProviders } from '@testing/renderWithProviders';
import { PayoutsRow } from './PayoutsRow';

it('flags a failed payout', async () => {
  fakeApi.respond('get', '/balance', createBalance({ failedPence: 1200 }));

  await renderWithProviders(PayoutsRow);

  expect(await screen.findByText('A payout failed')).toBeOnTheScreen();
});
