import { act, screen, within } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createMessages } from '@testing/chatFactories';
import { advanceTime } from '@testing/device';
import { createDish, createListing } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { createPlatformServices } from '@testing/fakeServices';
import {
  createBalance,
  createSales,
  createStatement,
} from '@testing/moneyFactories';
import { createEndedOrder, createOrder } from '@testing/orderFactories';
import { renderKitchen } from '@testing/renderKitchen';
import { navigationRef } from './navigation/navigationRef';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const EMAIL = 'chef@example.com';

const PUBLIC_ROUTES = [
  ['Welcome', undefined],
  ['SignIn', undefined],
  ['EmailEntry', { purpose: 'signUp' }],
  ['CodeEntry', { email: EMAIL }],
  ['ResetPassword', { email: EMAIL }],
  ['CreateAccount', { email: EMAIL, code: '123456' }],
];
const PRIVATE_ROUTES = [
  ['Tabs', { screen: 'Orders' }],
  ['Tabs', { screen: 'Listings' }],
  ['Tabs', { screen: 'Sales' }],
  ['Tabs', { screen: 'More' }],
  ['OrderDetail', { orderId: 'order-1' }],
  ['Chat', { orderId: 'order-1' }],
  ['OrderHistory', undefined],
  ['NewListing', { dishId: 'dish-1' }],
  ['SameAsYesterday', undefined],
  ['PastListings', undefined],
  ['LiveMode', undefined],
  ['Dishes', undefined],
  ['DishForm', { dish: createDish() }],
  ['PastWeeks', undefined],
  ['PastWeek', { startDate: '2027-01-04', endDate: '2027-01-10' }],
  ['Payouts', undefined],
  [
    'Statement',
    { id: 'statement-1', periodStart: '2026-12-28', periodEnd: '2027-01-03' },
  ],
  ['Onboarding', undefined],
  ['VerificationStatus', undefined],
  ['PayoutSetup', undefined],
  ['BusinessProfile', undefined],
  ['EditProfile', undefined],
  ['NotificationSettings', undefined],
  ['Account', undefined],
  ['ChangePassword', undefined],
  ['DeleteAccount', undefined],
  ['About', undefined],
];

function respondWithPage(path, items) {
  fakeApi.respond('get', path, { items, nextCursor: null });
}

function respondWithSampleData() {
  respondWithPage('/dishes', [createDish()]);
  respondWithPage('/listings/past', [createListing({ status: 'ended' })]);
  respondWithPage('/orders/{order_id}/messages', createMessages(1, 2));
  respondWithPage('/sales/weeks', [createSales().week]);
  respondWithPage('/sales/dishes', []);
  respondWithPage('/statements', [createStatement()]);
  respondWithPage('/cities', [{ name: 'Leeds' }]);
  fakeApi.respond('get', '/sales', createSales());
  fakeApi.respond('get', '/balance', createBalance());
  fakeApi.respond('get', '/statements/{statement_id}', createStatement());
  fakeApi.respond('get', '/live', { session: null });
  fakeApi.respond('get', '/me/deletion', { blockers: [] });
}

async function renderRoute(name, params) {
  const isPublic = PUBLIC_ROUTES.some(([publicName]) => publicName === name);
  respondWithSampleData();
  await renderKitchen({
    orders: [createOrder()],
    listings: [createListing()],
    services: createPlatformServices(Platform.OS),
    vendor: isPublic ? null : undefined,
  });
  respondWithPage('/orders/history', [createEndedOrder()]);
  await act(async () => navigationRef.reset({ routes: [{ name, params }] }));
  await advanceTime(100);
}

function findHostElements(predicate) {
  return screen.UNSAFE_root.findAll(
    element => typeof element.type === 'string' && predicate(element),
  );
}

function getHostAncestors({ parent }) {
  if (!parent) {
    return [];
  }
  const ancestors = getHostAncestors(parent);
  return typeof parent.type === 'string' ? [parent, ...ancestors] : ancestors;
}

function getAccessibleName(element) {
  return (
    element.props['aria-label'] ??
    element.props.accessibilityLabel ??
    within(element).queryAllByText(/./)[0]?.props.children
  );
}

/** The padding on one side of all the views around `element`. */
function sumPadding(element, property) {
  return getHostAncestors(element)
    .flatMap(({ props }) => [props.style, props.contentContainerStyle])
    .reduce(
      (sum, style) => sum + (StyleSheet.flatten(style)?.[property] ?? 0),
      0,
    );
}

function isControl({ type, props }) {
  return type === 'TextInput' || (props.accessible && 'onClick' in props);
}

function avoidsKeyboard({ props }) {
  return props.behavior === 'padding' || 'bottomOffset' in props;
}

function dropsTapsWithKeyboardOpen({ type, props }) {
  return type === 'RCTScrollView' && !props.keyboardShouldPersistTaps;
}

/** The faults that crash or obstruct a phone, and that a browser tolerates. */
function findViolations() {
  const texts = findHostElements(({ type }) => type === 'Text');
  const inputs = findHostElements(({ type }) => type === 'TextInput');
  const controls = findHostElements(isControl);

  return {
    stringsOutsideText: findHostElements(
      ({ type, children }) =>
        type !== 'Text' && children.some(child => typeof child === 'string'),
    ),
    underStatusBar: [texts[0]].filter(
      element => sumPadding(element, 'paddingTop') < INSETS.top,
    ),
    underHomeIndicator: [texts.at(-1)].filter(
      element => sumPadding(element, 'paddingBottom') < INSETS.bottom,
    ),
    underKeyboard: inputs.filter(
      input => !getHostAncestors(input).some(avoidsKeyboard),
    ),
    needSecondTapWithKeyboardOpen: controls.filter(
      control =>
        inputs.length > 0 &&
        getHostAncestors(control).some(dropsTapsWithKeyboardOpen),
    ),
    unboundedFontScale: texts.filter(
      ({ props }) =>
        props.allowFontScaling !== false && !props.maxFontSizeMultiplier,
    ),
    unnamedControls: controls.filter(control => !getAccessibleName(control)),
    hiddenFromVoiceOver: controls.filter(control =>
      getHostAncestors(control).some(({ props }) => props.accessible),
    ),
  };
}

function describeViolations() {
  return Object.entries(findViolations()).flatMap(([rule, elements]) =>
    elements.map(element => `${rule}: ${getAccessibleName(element)}`),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .spyOn(
      jest.requireMock('react-native-safe-area-context'),
      'SafeAreaProvider',
    )
    .mockImplementation(({ children }) => (
      <SafeAreaInsetsContext.Provider value={INSETS}>
        {children}
      </SafeAreaInsetsContext.Provider>
    ));
});

afterEach(() => jest.useRealTimers());

it.each([
  ['public', PUBLIC_ROUTES],
  ['private', PRIVATE_ROUTES],
])('lists every %s route', async (_, routes) => {
  await renderRoute(...routes[0]);

  expect(new Set(routes.map(([name]) => name))).toEqual(
    new Set(navigationRef.getRootState().routeNames),
  );
});

describe.each(['ios', 'android'])('on %s', platform => {
  beforeAll(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it.each([...PUBLIC_ROUTES, ...PRIVATE_ROUTES])(
    '%s %j has no layout or screen-reader violation',
    async (name, params) => {
      await renderRoute(name, params);

      expect(screen.queryByText('Sorry, something broke')).toBeNull();
      expect(describeViolations()).toEqual([]);
    },
  );
});
