import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PublicRoutes = {
  Welcome: undefined;
  SignIn: undefined;
};

export type TabRoutes = {
  More: undefined;
};

export type PrivateRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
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
