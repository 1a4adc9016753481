import { CommonActions, type NavigationState } from '@react-navigation/native';

/** An action that takes finished screens out from under the one on top, so that Back skips them. */
export const dropRoutes =
  (isFinished: (route: NavigationState['routes'][number]) => boolean) =>
  (state: NavigationState) => {
    const routes = state.routes.filter((route) => !isFinished(route));
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
