import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type RouteParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type Navigator = NativeStackNavigationProp<RouteParams>;

export const useNavigator = (): Navigator => useNavigation<Navigator>();

/** For code outside any screen. */
export const navigationRef = createNavigationContainerRef<RouteParams>();
