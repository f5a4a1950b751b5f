import { fireEventAsync, screen } from '@testing-library/react-native';
import { createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { renderApp } from '@testing/renderApp';

const pressSignIn = () =>
  fireEventAsync.press(screen.getByRole('button', { name: 'Sign in' }));

async function submitCredentials(email, password) {
  await renderApp({ vendor: null });
  await pressSignIn();
  await fireEventAsync.changeText(
    screen.getByLabelText('Business email'),
    email,
  );
  await fireEventAsync.changeText(screen.getByLabelText('Password'), password);
  await pressSignIn();
}

beforeEach(() => {
  fakeApi.respond('post', '/auth/login', {
    token: 'new-token',
    vendor: createVendor(),
  });
  fakeApi.respond('get', '/me', createVendor());
});

it('opens the tabs after signing in', async () => {
  await submitCredentials('chef@example.com', 'secret');

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});

it('normalises the email and leaves the password unchanged', async () => {
  await submitCredentials(' Chef@Example.com ', ' Secret ');
  await screen.findByRole('tab', { name: 'More' });

  expect(fakeApi.getRequests('post', '/auth/login')[0].body).toEqual({
    email: 'chef@example.com',
    password: ' Secret ',
  });
});

it('names both empty fields', async () => {
  await submitCredentials('', '');

  expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

it('shows refused credentials and keeps the email', async () => {
  fakeApi.reject('post', '/auth/login', 401, {
    code: 'invalid_credentials',
    message: "That email and password don't match.",
  });

  await submitCredentials('chef@example.com', 'incorrect');

  expect(
    await screen.findByText("That email and password don't match."),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Business email')).toHaveDisplayValue(
    'chef@example.com',
  );
});
