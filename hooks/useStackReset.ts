import { CommonActions, useNavigation } from '@react-navigation/native';

import type { RootRoutes } from '../navigation/routes';

type RootRoute = { [Name in keyof RootRoutes]: { name: Name; params: RootRoutes[Name] } }[keyof RootRoutes];

/** Returns a function that closes every screen in `closedNames` and opens `route`, in one transition. */
export function useStackReset(): (closedNames: (keyof RootRoutes)[], route?: RootRoute) => void {
  const navigation = useNavigation();
  return (closedNames, route) => {
    // A tab's own navigator is nested in the root stack.
    (navigation.getParent() ?? navigation).dispatch((state) => {
      const keptRoutes = state.routes.filter(({ name }) => !closedNames.includes(name));
      const routes = route ? [...keptRoutes, route] : keptRoutes;
      return CommonActions.reset({ ...state, routes: routes as typeof keptRoutes, index: routes.length - 1 });
    });
  };
}
