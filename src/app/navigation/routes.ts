import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Dish } from '@api/endpoints/dishes';
import type { DateRange } from '@api/endpoints/sales';
import type { Statement } from '@api/endpoints/statements';
import type { CodePurpose } from '@features/auth/validation';
import type { DraftEdits } from '@features/listings/listingDraft';

export type PublicRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  EmailEntry: { purpose: CodePurpose; email?: string };
  CodeEntry: { email: string };
  ResetPassword: { email: string };
  CreateAccount: { email: string; code: string };
};

export type TabRoutes = {
  Orders: undefined;
  Listings: undefined;
  Sales: undefined;
  More: undefined;
};

export type PrivateRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  OrderDetail: { orderId: string };
  Chat: { orderId: string };
  OrderHistory: undefined;
  NewListing: { dishId?: string; edits?: DraftEdits } | undefined;
  SameAsYesterday: undefined;
  PastListings: undefined;
  LiveMode: undefined;
  Dishes: undefined;
  /** Edits `dish`, or adds one. With `isForListing`, New listing then selects it. */
  DishForm: { dish?: Dish; name?: string; isForListing?: boolean };
  PastWeeks: undefined;
  PastWeek: DateRange;
  Payouts: undefined;
  Statement: Pick<Statement, 'id' | 'periodStart' | 'periodEnd'>;
  Onboarding: undefined;
  VerificationStatus: undefined;
  PayoutSetup: undefined;
  BusinessProfile: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  Account: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

export type PublicScreenProps<Name extends keyof PublicRoutes> =
  NativeStackScreenProps<PublicRoutes, Name>;

export type PrivateScreenProps<Name extends keyof PrivateRoutes> =
  NativeStackScreenProps<PrivateRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends PublicRoutes, PrivateRoutes {}
  }
}
