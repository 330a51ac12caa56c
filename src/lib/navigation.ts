import {
  CommonActions,
  createNavigationContainerRef,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';

/** Each feature adds its tab to this interface in its feature.ts. */
export interface TabParams {
  Home: undefined;
  More: undefined;
}

/** Each feature adds its screens to this interface in its feature.ts. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}

export interface ScreenProps<Name extends keyof ScreenParams> {
  route: RouteProp<Pick<ScreenParams, Name>, Name>;
}

/** A screen and its parameters, as data. */
export type Destination = {
  [Name in keyof ScreenParams]: { name: Name; params: ScreenParams[Name] };
}[keyof ScreenParams];

/** For navigation from outside a screen, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef<ScreenParams>();

export function openDestination({ name, params }: Destination): void {
  if (!navigationRef.isReady()) return;
  // There is one tab navigator, so return to it instead of pushing another.
  navigationRef.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' }));
}
